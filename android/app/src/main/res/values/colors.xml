<resources>
  <color name="ground">#F2F2F7</color>
  <color name="iconBackground">#0060D6</color>
  <color name="colorPrimary">#0060D6</color>
</resources>