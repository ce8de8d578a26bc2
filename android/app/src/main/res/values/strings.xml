<resources>
    <string name="app_name">Waylist</string>
</resources>
