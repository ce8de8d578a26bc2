<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:layout_width="match_parent"
    android:layout_height="wrap_content">

    <ImageView
        android:id="@+id/widget_row_checkbox"
        style="@style/WidgetCheckbox"
        android:src="@drawable/widget_checkbox_checked" />

    <TextView
        android:id="@+id/widget_row_title"
        style="@style/WidgetText.Title"
        android:textColor="@color/text_secondary" />
</LinearLayout>
