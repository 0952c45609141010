<resources>
    <color name="primary">#9CCBFF</color>
    <color name="window_background">#0B1524</color>
</resources>
