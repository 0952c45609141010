<resources>
    <string name="app_name">Lullbeat</string>
</resources>
