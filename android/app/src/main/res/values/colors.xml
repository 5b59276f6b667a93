<resources>
    <color name="app_background">#F8FAFC</color>
    <color name="app_accent">#0062CC</color>
</resources>
