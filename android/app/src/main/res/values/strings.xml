<resources>
    <string name="app_name">Cellwright</string>
</resources>
