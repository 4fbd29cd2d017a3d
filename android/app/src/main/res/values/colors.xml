<resources>
    <color name="primary">#0B6E6A</color>
    <color name="window_background">#F6F5F1</color>
</resources>
