<resources>
    <color name="brand">#2B3FD6</color>
    <color name="primary">#2B3FD6</color>
    <color name="background">#F3F4F7</color>
</resources>
