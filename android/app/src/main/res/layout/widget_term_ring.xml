<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="@dimen/widget_ring_size"
    android:layout_height="@dimen/widget_ring_size">
    <ProgressBar
        android:id="@+id/term_ring"
        style="@android:style/Widget.ProgressBar.Horizontal"
        android:layout_width="match_parent"
        android:layout_height="match_parent"
        android:importantForAccessibility="no"
        android:maxHeight="@dimen/widget_ring_size"
        android:progress="68"
        android:progressDrawable="@drawable/widget_ring" />
    <TextView
        android:id="@+id/term_value"
        style="@style/WidgetTitle"
        android:layout_gravity="center"
        android:textSize="18sp"
        android:text="@string/widget_sample_percent" />
</FrameLayout>
