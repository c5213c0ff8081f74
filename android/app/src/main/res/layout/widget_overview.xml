<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="horizontal"
    android:padding="12dp"
    android:gravity="center_vertical">
    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:gravity="center_horizontal"
        android:orientation="vertical">
        <include layout="@layout/widget_term_ring" />
        <TextView
            android:id="@+id/term_caption"
            style="@style/WidgetCaption"
            android:layout_marginTop="4dp"
            android:text="@string/widget_sample_days_left" />
    </LinearLayout>
    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_marginStart="16dp"
        android:layout_weight="1"
        android:orientation="vertical">
        <LinearLayout
            android:id="@+id/deadline"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">
            <TextView
                android:id="@+id/deadline_countdown"
                style="@style/WidgetTitle"
                android:text="@string/widget_sample_countdown" />
            <TextView
                android:id="@+id/deadline_title"
                style="@style/WidgetCaption"
                android:text="@string/widget_sample_title" />
            <TextView
                android:id="@+id/deadline_time"
                style="@style/WidgetCaption"
                android:text="@string/widget_sample_time" />
        </LinearLayout>
        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="4dp"
            android:orientation="horizontal">
            <TextView
                android:id="@+id/hours_caption"
                style="@style/WidgetCaption"
                android:layout_weight="1"
                android:text="@string/widget_hours_name" />
            <TextView
                android:id="@+id/hours_value"
                style="@style/WidgetBody"
                android:text="@string/widget_sample_hours" />
        </LinearLayout>
        <include layout="@layout/widget_hours_bar" />
    </LinearLayout>
</LinearLayout>
