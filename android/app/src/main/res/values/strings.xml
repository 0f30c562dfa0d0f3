<resources>
    <string name="app_name">Rowpress</string>
</resources>
