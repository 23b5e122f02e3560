<resources>
  <string name="app_name">Matinê</string>
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
  <string name="widget_watchlist_description" translatable="false">Sua lista e as estreias da semana</string>
  <string name="expo_splash_screen_resize_mode" translatable="false">contain</string>
</resources>