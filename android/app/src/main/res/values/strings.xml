<resources>
    <string name="app_name">Quillback</string>
</resources>
