<resources>
    <string name="app_name">Belfry</string>
</resources>
