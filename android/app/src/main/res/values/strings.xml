<resources>
    <string name="app_name">Squadsheet</string>
</resources>
