<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@+id/widget_row"
    style="@style/WidgetRow"
    android:layout_width="match_parent"
    android:layout_height="wrap_content">

    <ImageView
        android:id="@+id/widget_row_checkbox"
        style="@style/WidgetCheckbox" />

    <TextView
        android:id="@+id/widget_row_title"
        style="@style/WidgetText.Title" />

    <TextView
        android:id="@+id/widget_badge_monitored"
        style="@style/WidgetBadge.Monitored" />

    <TextView
        android:id="@+id/widget_badge_unmonitored"
        style="@style/WidgetBadge.Unmonitored" />

    <TextView
        android:id="@+id/widget_badge_schedule"
        style="@style/WidgetBadge.Schedule" />

    <TextView
        android:id="@+id/widget_badge_overdue"
        style="@style/WidgetBadge.Overdue" />

    <TextView
        android:id="@+id/widget_badge_due_today"
        style="@style/WidgetBadge.DueToday" />

    <TextView
        android:id="@+id/widget_badge_due"
        style="@style/WidgetBadge.Due" />
</LinearLayout>
