<resources>
    <string name="app_name">FarmData</string>
</resources>
