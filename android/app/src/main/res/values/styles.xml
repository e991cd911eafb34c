<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Visible between the launch screen and the first React frame. -->
        <item name="android:windowBackground">@color/brand_navy</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:navigationBarColor">@color/brand_navy</item>
        <item name="android:statusBarColor">@color/brand_navy</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
