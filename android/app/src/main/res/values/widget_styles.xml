<?xml version="1.0" encoding="utf-8"?>
<!-- A launcher cannot load the app’s bundled font, so the widget uses the system font. -->
<resources>
    <!-- A root view declares its size in its layout: the launcher’s parent view cannot resolve a style. -->
    <style name="WidgetRoot">
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:clipToOutline">true</item>
        <item name="android:orientation">vertical</item>
    </style>

    <style name="WidgetHeader">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:minHeight">52dp</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:paddingStart">14dp</item>
        <item name="android:paddingTop">4dp</item>
        <item name="android:paddingEnd">6dp</item>
    </style>

    <style name="WidgetText">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/text</item>
        <item name="android:textSize">15sp</item>
    </style>

    <style name="WidgetText.AppName">
        <item name="android:fontFamily">sans-serif-black</item>
        <item name="android:text">@string/app_name</item>
        <item name="android:textColor">@color/primary</item>
        <item name="android:textSize">17sp</item>
    </style>

    <style name="WidgetText.Count">
        <item name="android:layout_marginStart">8dp</item>
        <item name="android:background">@drawable/widget_capsule</item>
        <item name="android:paddingHorizontal">8dp</item>
        <item name="android:paddingVertical">2dp</item>
        <item name="android:textColor">@color/on_primary_container</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:textAlignment">viewStart</item>
    </style>

    <style name="WidgetAddButton">
        <item name="android:layout_width">48dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:layout_gravity">end</item>
        <item name="android:background">@drawable/widget_add_background</item>
        <item name="android:contentDescription">@string/widget_add</item>
        <item name="android:padding">14dp</item>
        <item name="android:src">@drawable/ic_plus</item>
        <item name="android:tint">@color/on_primary</item>
    </style>

    <style name="WidgetRow">
        <item name="android:minHeight">48dp</item>
        <item name="android:baselineAligned">false</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:paddingEnd">14dp</item>
    </style>

    <style name="WidgetCheckbox">
        <item name="android:layout_width">48dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:background">@drawable/widget_ripple</item>
        <item name="android:scaleType">center</item>
        <item name="android:src">@drawable/widget_checkbox_unchecked</item>
    </style>

    <style name="WidgetBadge" parent="WidgetText">
        <item name="android:layout_marginStart">8dp</item>
        <item name="android:maxWidth">112dp</item>
        <item name="android:background">@drawable/widget_badge_background</item>
        <item name="android:drawablePadding">4dp</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:paddingHorizontal">7dp</item>
        <item name="android:paddingVertical">2dp</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetBadge.Monitored">
        <item name="android:backgroundTint">@color/primary_container</item>
        <item name="android:drawableStart">@drawable/ic_map_pin</item>
        <item name="android:drawableTint">@color/on_primary_container</item>
        <item name="android:textColor">@color/on_primary_container</item>
    </style>

    <style name="WidgetBadge.Unmonitored">
        <item name="android:backgroundTint">@color/surface_variant</item>
        <item name="android:drawableStart">@drawable/ic_bell_off</item>
        <item name="android:drawableTint">@color/text_secondary</item>
        <item name="android:textColor">@color/text_secondary</item>
    </style>

    <style name="WidgetBadge.Schedule">
        <item name="android:backgroundTint">@color/schedule_container</item>
        <item name="android:drawableStart">@drawable/ic_repeat</item>
        <item name="android:drawableTint">@color/on_schedule_container</item>
        <item name="android:textColor">@color/on_schedule_container</item>
    </style>

    <style name="WidgetBadge.Overdue">
        <item name="android:backgroundTint">@color/error_container</item>
        <item name="android:drawableStart">@drawable/ic_calendar</item>
        <item name="android:drawableTint">@color/on_error_container</item>
        <item name="android:textColor">@color/on_error_container</item>
    </style>

    <style name="WidgetBadge.DueToday">
        <item name="android:backgroundTint">@color/warning_container</item>
        <item name="android:drawableStart">@drawable/ic_calendar</item>
        <item name="android:drawableTint">@color/on_warning_container</item>
        <item name="android:textColor">@color/on_warning_container</item>
    </style>

    <style name="WidgetBadge.Due">
        <item name="android:backgroundTint">@color/surface_variant</item>
        <item name="android:drawableStart">@drawable/ic_calendar</item>
        <item name="android:drawableTint">@color/text_secondary</item>
        <item name="android:textColor">@color/text_secondary</item>
    </style>
</resources>
