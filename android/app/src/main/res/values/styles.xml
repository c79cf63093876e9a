<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="seekBarStyle">@style/TouchTargetSeekBar</item>
    </style>

    <!-- The slider library ignores the React height, and a SeekBar is only 18dp tall. -->
    <style name="TouchTargetSeekBar" parent="Widget.AppCompat.SeekBar">
        <item name="android:paddingTop">13dp</item>
        <item name="android:paddingBottom">13dp</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
