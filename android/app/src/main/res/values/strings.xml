<resources>
    <string name="app_name">Dohray</string>
</resources>
