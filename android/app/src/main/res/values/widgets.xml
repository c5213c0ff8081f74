<resources>
    <dimen name="widget_corner_radius">16dp</dimen>
    <dimen name="widget_ring_size">72dp</dimen>

    <!-- Android deletes exact alarms when their permission is revoked. This update sets a new one. -->
    <integer name="widget_update_period_ms">3600000</integer>

    <!-- A launcher cannot load an app's fonts, so widgets use the system font. -->
    <style name="WidgetCaption" parent="">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/on_surface_variant</item>
        <item name="android:textSize">12sp</item>
    </style>

    <style name="WidgetBody" parent="@style/WidgetCaption">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/on_surface</item>
        <item name="android:textSize">14sp</item>
    </style>

    <style name="WidgetOverline" parent="@style/WidgetCaption">
        <item name="android:layout_weight">1</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:letterSpacing">0.06</item>
        <item name="android:textAllCaps">true</item>
    </style>

    <style name="WidgetTitle" parent="@style/WidgetCaption">
        <item name="android:textColor">@color/on_surface</item>
        <item name="android:textSize">20sp</item>
        <item name="android:textStyle">bold</item>
    </style>
</resources>
