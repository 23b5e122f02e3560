<resources>
  <string name="widget_watchlist_description">Your watchlist and the week’s releases</string>
</resources>