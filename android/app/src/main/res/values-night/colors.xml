<resources>
  <color name="ground">#1C1410</color>
  <color name="colorPrimary">#F7A8D6</color>
</resources>
