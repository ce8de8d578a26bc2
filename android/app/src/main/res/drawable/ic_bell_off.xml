<?xml version="1.0" encoding="utf-8"?>
<!-- Lucide "bell-off", ISC licence. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="12dp"
    android:height="12dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M10.268 21a2 2 0 0 0 3.464 0 M17 17H4a1 1 0 0 1-0.74-1.673C4.59 13.956 6 12.499 6 8a6 6 0 0 1 0.258-1.742 M2 2l20 20 M8.668 3.01A6 6 0 0 1 18 8c0 2.687 0.77 4.653 1.707 6.05"
        android:strokeColor="@color/text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2.5" />
</vector>
