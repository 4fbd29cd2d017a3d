<!-- Generated from assets/icon.svg by "npm run icons". -->
<resources>
    <color name="icon_background">#0B6E6A</color>
</resources>
