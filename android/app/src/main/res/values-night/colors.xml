<resources>
    <color name="accent">#6DBDF5</color>
    <color name="launch_background">#0A4673</color>
</resources>
