<resources>
    <color name="accent">#8FA4F5</color>
    <color name="background">#1A1A2E</color>
    <color name="indicator">#5C7AEA</color>
    <color name="on_surface">#FFFFFF</color>
    <color name="on_surface_variant">#B0BEC5</color>
    <color name="success">#5CE27F</color>
    <color name="surface">#16213E</color>
    <color name="surface_raised">#1F2C52</color>
</resources>
