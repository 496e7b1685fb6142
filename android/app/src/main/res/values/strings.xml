<resources>
    <string name="app_name">Trimmings</string>
</resources>
