<resources>
    <color name="brand">#0B6BB3</color>
    <color name="accent">#0B6BB3</color>
    <color name="launch_background">#0B6BB3</color>
</resources>
