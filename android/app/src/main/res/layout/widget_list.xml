<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetRoot"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout style="@style/WidgetHeader">

        <TextView style="@style/WidgetText.AppName" />

        <TextView
            android:id="@+id/widget_count"
            style="@style/WidgetText.Count" />

        <FrameLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_weight="1">

            <ImageView
                android:id="@+id/widget_add"
                style="@style/WidgetAddButton" />
        </FrameLayout>
    </LinearLayout>

    <ListView
        android:id="@+id/widget_rows"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginBottom="4dp"
        android:layout_weight="1"
        android:divider="@null"
        android:listSelector="@drawable/widget_ripple" />

    <LinearLayout
        android:id="@+id/widget_all_clear"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:gravity="center"
        android:orientation="vertical"
        android:paddingBottom="8dp"
        android:visibility="gone">

        <ImageView
            android:layout_width="48dp"
            android:layout_height="48dp"
            android:background="@drawable/widget_capsule"
            android:importantForAccessibility="no"
            android:padding="11dp"
            android:src="@drawable/ic_check"
            android:tint="@color/on_primary_container" />

        <TextView
            style="@style/WidgetText"
            android:layout_marginTop="6dp"
            android:text="@string/widget_all_clear" />
    </LinearLayout>
</LinearLayout>
