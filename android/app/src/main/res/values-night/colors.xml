<resources>
    <color name="accent">#34D399</color>
    <color name="background">#0B110D</color>
    <color name="on_accent">#0B110D</color>
</resources>
