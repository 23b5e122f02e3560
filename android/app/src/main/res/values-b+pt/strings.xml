<resources>
  <string name="widget_watchlist_description">Sua lista e as estreias da semana</string>
</resources>