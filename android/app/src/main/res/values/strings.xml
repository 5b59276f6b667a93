<resources>
    <string name="app_name">Skyfolio</string>
</resources>
