<resources>
    <string name="app_name">Mohona</string>
</resources>
