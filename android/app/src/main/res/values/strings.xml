<resources>
    <string name="app_name">Sandhya</string>
</resources>
