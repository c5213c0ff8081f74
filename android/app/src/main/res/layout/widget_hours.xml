<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="12dp">
    <TextView
        android:id="@+id/hours_caption"
        style="@style/WidgetOverline"
        android:text="@string/widget_hours_name" />
    <TextView
        android:id="@+id/hours_value"
        style="@style/WidgetTitle"
        android:maxLines="2"
        android:text="@string/widget_sample_hours" />
    <include layout="@layout/widget_hours_bar" />
</LinearLayout>
