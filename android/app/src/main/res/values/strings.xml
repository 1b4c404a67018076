<resources>
    <string name="app_name" translatable="false">Trenchlog</string>
</resources>
