<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Continues the system's splash screen until the first React screen covers it. -->
        <item name="android:windowBackground">@drawable/splash_background</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_logo</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/background</item>
    </style>
</resources>
