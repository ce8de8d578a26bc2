<?xml version="1.0" encoding="utf-8"?>
<!-- Keep these equal to the tokens in src/theme. -->
<resources>
    <color name="background">#F6F8F6</color>
    <color name="surface">#FFFFFF</color>
    <color name="surface_variant">#F1F4F2</color>
    <color name="primary">#047857</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="primary_container">#D1FAE5</color>
    <color name="on_primary_container">#065F46</color>
    <color name="text">#111827</color>
    <color name="text_secondary">#5F6875</color>
    <color name="outline">#8A949F</color>
    <color name="schedule_container">#EDE9FE</color>
    <color name="on_schedule_container">#5B21B6</color>
    <color name="warning_container">#FEF3C7</color>
    <color name="on_warning_container">#92400E</color>
    <color name="error_container">#FEE2E2</color>
    <color name="on_error_container">#B91C1C</color>
    <color name="ripple">#1F111827</color>
</resources>
