<resources>
    <string name="app_name">Carchi</string>
</resources>
