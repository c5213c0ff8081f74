<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="12dp"
    android:gravity="center">
    <ImageView
        android:id="@+id/status_icon"
        android:layout_width="24dp"
        android:layout_height="24dp"
        android:importantForAccessibility="no"
        android:src="@drawable/ic_widget_calendar" />
    <TextView
        android:id="@+id/status_label"
        style="@style/WidgetBody"
        android:layout_marginTop="4dp"
        android:text="@string/widget_open_app_title" />
    <TextView
        android:id="@+id/notice_message"
        style="@style/WidgetCaption"
        android:gravity="center"
        android:maxLines="2"
        android:text="@string/widget_open_app_message" />
</LinearLayout>
