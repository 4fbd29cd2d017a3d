<resources>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_foreground</item>
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
        <item name="android:windowSplashScreenIconBackgroundColor">@color/icon_background</item>
    </style>

</resources>
