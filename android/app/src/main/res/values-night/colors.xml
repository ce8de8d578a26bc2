<?xml version="1.0" encoding="utf-8"?>
<!-- Keep these equal to the tokens in src/theme. -->
<resources>
    <color name="background">#0B110D</color>
    <color name="surface">#17231C</color>
    <color name="surface_variant">#202F26</color>
    <color name="primary">#34D399</color>
    <color name="on_primary">#0B110D</color>
    <color name="primary_container">#0C3D2E</color>
    <color name="on_primary_container">#A7F3D0</color>
    <color name="text">#F9FAFB</color>
    <color name="text_secondary">#9CA9A2</color>
    <color name="outline">#6B8076</color>
    <color name="schedule_container">#2C2250</color>
    <color name="on_schedule_container">#C4B5FD</color>
    <color name="warning_container">#3B2A0C</color>
    <color name="on_warning_container">#FCD34D</color>
    <color name="error_container">#451A1A</color>
    <color name="on_error_container">#FCA5A5</color>
    <color name="ripple">#33F9FAFB</color>
</resources>
