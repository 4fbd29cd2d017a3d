<resources>
    <color name="primary">#6FD3CB</color>
    <color name="window_background">#0F1514</color>
</resources>
