<resources>
    <string name="app_name">Truepenny</string>
</resources>
