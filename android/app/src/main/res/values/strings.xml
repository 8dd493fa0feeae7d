<resources>
  <string name="app_name">Food Waste Rewards</string>
</resources>