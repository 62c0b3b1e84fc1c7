<resources>
    <color name="app_background">#FDFDFB</color>
    <color name="app_primary">#0D614E</color>
</resources>
