<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Waylist</string>

    <string name="widget_name">Tasks</string>
    <string name="widget_description">See your tasks and tick them off</string>
    <string name="widget_open_count">%1$d open</string>
    <string name="widget_add">Add a task</string>
    <string name="widget_more">+%1$d more</string>
    <string name="widget_all_clear">All clear</string>
    <string name="widget_open_app">Open Waylist</string>
    <string name="widget_save_failed">That change wasn’t saved. Open Waylist and try again.</string>
    <string name="widget_yesterday">Yesterday</string>
    <string name="widget_today">Today</string>
    <string name="widget_tomorrow">Tomorrow</string>

    <!-- Screen-reader labels -->
    <string name="widget_mark_done">Mark as done: %1$s</string>
    <string name="widget_mark_not_done">Mark as not done: %1$s</string>
    <string name="widget_badge_monitored">At %1$s</string>
    <string name="widget_badge_unmonitored">At %1$s, alerts off</string>
    <string name="widget_badge_schedule">Recurring, due %1$s</string>
    <string name="widget_badge_overdue">Overdue since %1$s</string>
    <string name="widget_badge_due">Due %1$s</string>

    <!-- The preview in the widget picker -->
    <string name="widget_preview_count">3 open</string>
    <string name="widget_preview_manual_task">Buy milk</string>
    <string name="widget_preview_location_task">Collect parcel</string>
    <string name="widget_preview_place_name">Post Office</string>
    <string name="widget_preview_schedule_task">Take the bins out</string>
</resources>
