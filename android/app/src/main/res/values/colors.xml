<resources>
    <color name="primary">#133E87</color>
    <color name="window_background">#FFFFFF</color>
</resources>
