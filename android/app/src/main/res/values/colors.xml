<resources>
    <color name="accent">#0F3460</color>
    <color name="background">#F9F7FF</color>
    <color name="gradient_end">#0F3460</color>
    <color name="gradient_start">#4A67D9</color>
    <color name="indicator">#4A67D9</color>
    <color name="on_surface">#141938</color>
    <color name="on_surface_variant">#566378</color>
    <color name="success">#0B7A43</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_raised">#EAEEFF</color>
</resources>
