<resources>
    <color name="app_background">#020617</color>
    <color name="app_accent">#60A5FA</color>
</resources>
