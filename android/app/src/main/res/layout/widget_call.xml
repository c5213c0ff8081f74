<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="4dp"
    android:gravity="center">
    <ImageView
        android:id="@+id/status_icon"
        android:layout_width="20dp"
        android:layout_height="20dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_widget_check" />
    <TextView
        android:id="@+id/status_label"
        style="@style/WidgetCaption"
        android:gravity="center"
        android:maxLines="2"
        android:textColor="@color/on_surface"
        android:text="@string/widget_sample_call" />
</LinearLayout>
