<resources>
  <color name="splashscreen_background">#F8F6FC</color>
  <color name="iconBackground">#ffffff</color>
  <color name="colorPrimary">#9333EA</color>
</resources>