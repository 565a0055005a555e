<?xml version="1.0" encoding="utf-8"?>
<!-- The path of assets/icon/logo.svg, scaled to the 72 dp that launchers show. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="72"
    android:viewportHeight="72">
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M11 15h20M11 23h13M11 31h5M22 31l5 5 11-13"
            android:strokeColor="#07230A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
    </group>
</vector>
