<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:orientation="vertical"
    android:padding="12dp"
    android:gravity="center">
    <include layout="@layout/widget_term_ring" />
    <TextView
        android:id="@+id/term_caption"
        style="@style/WidgetBody"
        android:layout_marginTop="4dp"
        android:text="@string/widget_sample_days_left" />
</LinearLayout>
