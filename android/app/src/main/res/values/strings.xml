<resources>
    <string name="app_name">Tuvera</string>
</resources>
