<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:layout_width="match_parent"
    android:layout_height="wrap_content">

    <TextView
        android:id="@+id/widget_row_title"
        style="@style/WidgetText.Title"
        android:layout_marginStart="48dp"
        android:textColor="@color/primary" />
</LinearLayout>
