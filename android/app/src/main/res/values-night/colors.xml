<resources>
  <color name="splashscreen_background">#05040D</color>
</resources>