<resources>
  <color name="ground">#FFF6E5</color>
  <color name="iconBackground">#FFD23F</color>
  <color name="colorPrimary">#7B1F5C</color>
</resources>