<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="Theme.Waylist" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/primary</item>
        <item name="colorAccent">@color/primary</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <!-- AppCompat's underline drawable can crash TextInput, and the app draws its own fields. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="Theme.Waylist.Launch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/background</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_mark</item>
        <item name="postSplashScreenTheme">@style/Theme.Waylist</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="Theme.Waylist.Transparent" parent="@android:style/Theme.Translucent.NoTitleBar">
        <item name="android:windowAnimationStyle">@null</item>
        <item name="android:windowDisablePreview">true</item>
        <item name="android:windowDrawsSystemBarBackgrounds">true</item>
        <item name="android:statusBarColor">@android:color/transparent</item>
        <item name="android:navigationBarColor">@android:color/transparent</item>
    </style>
</resources>
