<resources>
    <string name="app_name">Rolltick</string>
</resources>
