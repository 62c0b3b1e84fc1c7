<resources>
    <color name="app_background">#0A1714</color>
    <color name="app_primary">#6FD0B2</color>
</resources>
