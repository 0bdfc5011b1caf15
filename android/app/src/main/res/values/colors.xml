<resources>
    <color name="accent">#047857</color>
    <color name="background">#F9FAF9</color>
    <color name="launcher_background">#047857</color>
    <color name="on_accent">#FFFFFF</color>
</resources>
