<resources>
    <string name="app_name">Daykeep</string>

    <!-- The picker names are visible to anyone who holds the phone, so they are a planner's. -->
    <string name="widget_call_name">Daily call</string>
    <string name="widget_call_description">See if today’s call is logged.</string>
    <string name="widget_deadline_name">Next date</string>
    <string name="widget_deadline_description">A countdown to your next date.</string>
    <string name="widget_hours_name">Hours</string>
    <string name="widget_hours_description">The hours you have logged.</string>
    <string name="widget_overview_name">Overview</string>
    <string name="widget_overview_description">Your progress, next date and hours.</string>
    <string name="widget_term_name">Progress</string>
    <string name="widget_term_description">How far you have come, and the days left.</string>

    <string name="widget_next">Next</string>
    <string name="widget_open_app_title">Open Daykeep</string>
    <string name="widget_open_app_message">Tap to update this widget.</string>

    <!-- Shown only in the picker. ViewBinder replaces each one in a placed widget. -->
    <string name="widget_sample_call">Logged</string>
    <string name="widget_sample_countdown">In 2 days</string>
    <string name="widget_sample_days_left">233 days left</string>
    <string name="widget_sample_hours">64.5 / 100</string>
    <string name="widget_sample_percent" formatted="false">68%</string>
    <string name="widget_sample_time">Thu, 9:00 AM</string>
    <string name="widget_sample_title">Appointment</string>
</resources>
