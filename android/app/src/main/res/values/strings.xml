<resources>
    <string name="app_name">Curvelift</string>
</resources>
