<resources>
    <string name="app_name">Kitbench</string>
</resources>
