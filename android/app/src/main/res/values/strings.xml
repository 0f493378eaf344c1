<resources>
  <string name="app_name">Quadside</string>
</resources>