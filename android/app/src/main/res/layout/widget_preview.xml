<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout style="@style/WidgetHeader">

        <TextView style="@style/WidgetText.AppName" />

        <TextView
            style="@style/WidgetText.Count"
            android:text="@string/widget_preview_count" />

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView style="@style/WidgetAddButton" />
        </FrameLayout>
    </LinearLayout>

    <LinearLayout
        style="@style/WidgetRow"
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <ImageView style="@style/WidgetCheckbox" />

        <TextView
            style="@style/WidgetText.Title"
            android:text="@string/widget_preview_manual_task" />
    </LinearLayout>

    <LinearLayout
        style="@style/WidgetRow"
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <ImageView style="@style/WidgetCheckbox" />

        <TextView
            style="@style/WidgetText.Title"
            android:text="@string/widget_preview_location_task" />

        <TextView
            style="@style/WidgetBadge.Monitored"
            android:text="@string/widget_preview_place_name" />
    </LinearLayout>

    <LinearLayout
        style="@style/WidgetRow"
        android:layout_width="match_parent"
        android:layout_height="wrap_content">

        <ImageView style="@style/WidgetCheckbox" />

        <TextView
            style="@style/WidgetText.Title"
            android:text="@string/widget_preview_schedule_task" />

        <TextView
            style="@style/WidgetBadge.Schedule"
            android:text="@string/widget_today" />
    </LinearLayout>
</LinearLayout>
