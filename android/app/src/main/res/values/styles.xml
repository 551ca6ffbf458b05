<resources>
    <color name="app_background">#08090C</color>
    <color name="app_accent">#4DA3FF</color>

    <!-- Dark under any system setting. The window background is also the launch screen's. -->
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@color/app_background</item>
        <item name="colorAccent">@color/app_accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
