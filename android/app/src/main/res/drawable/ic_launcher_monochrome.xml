<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M60.5 36.1A19 19 0 1 0 69.6 64.9"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="9" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M51.4 49.2L75.2 40.2A1.1 1.1 0 0 1 76.3 42.1L57.2 58.4A5.45 5.45 0 0 1 51.4 49.2Z" />
</vector>
