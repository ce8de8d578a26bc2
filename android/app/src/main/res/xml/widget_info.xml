<?xml version="1.0" encoding="utf-8"?>
<!-- 4×2 cells by default, resizable from 2×2 to 4×4. Android 11 and older show previewImage. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/widget_unavailable"
    android:maxResizeWidth="624dp"
    android:maxResizeHeight="568dp"
    android:minWidth="245dp"
    android:minHeight="110dp"
    android:minResizeWidth="109dp"
    android:minResizeHeight="110dp"
    android:previewImage="@drawable/widget_preview"
    android:previewLayout="@layout/widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="4"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen" />
