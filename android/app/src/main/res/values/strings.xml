<resources>
    <string name="app_name">Lastloaf</string>
</resources>
