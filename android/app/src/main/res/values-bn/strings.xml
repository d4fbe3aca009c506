<resources>
    <string name="app_name">মোহনা</string>
</resources>
