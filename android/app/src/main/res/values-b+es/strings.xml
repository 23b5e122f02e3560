<resources>
  <string name="widget_watchlist_description">Tu lista y los estrenos de la semana</string>
</resources>