<resources>
    <color name="accent">#0F3460</color>
    <color name="background">#F9F7FF</color>
</resources>
