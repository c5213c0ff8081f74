<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_gradient"
    android:orientation="vertical"
    android:padding="12dp">
    <TextView
        style="@style/WidgetOverline"
        android:textColor="@android:color/white"
        android:text="@string/widget_next" />
    <TextView
        android:id="@+id/deadline_countdown"
        style="@style/WidgetTitle"
        android:textColor="@android:color/white"
        android:text="@string/widget_sample_countdown" />
    <TextView
        android:id="@+id/deadline_title"
        style="@style/WidgetCaption"
        android:textColor="@android:color/white"
        android:text="@string/widget_sample_title" />
    <TextView
        android:id="@+id/deadline_time"
        style="@style/WidgetCaption"
        android:textColor="@android:color/white"
        android:text="@string/widget_sample_time" />
</LinearLayout>
