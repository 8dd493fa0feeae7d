<resources>
  <string name="app_name">Food Waste Rewards</string>
  <!-- Without this, expo-system-ui forces the light appearance. -->
  <string name="expo_system_ui_user_interface_style" translatable="false">automatic</string>
</resources>