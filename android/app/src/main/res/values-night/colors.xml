<resources>
    <color name="primary">#9AA8FF</color>
    <color name="background">#0E1016</color>
</resources>
