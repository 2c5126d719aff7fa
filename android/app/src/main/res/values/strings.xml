<resources>
    <string name="app_name">Farm Data</string>
</resources>
