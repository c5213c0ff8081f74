<resources>
    <color name="accent">#8FA4F5</color>
    <color name="background">#1A1A2E</color>
</resources>
