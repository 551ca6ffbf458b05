<resources>
    <string name="app_name">카치</string>
</resources>
