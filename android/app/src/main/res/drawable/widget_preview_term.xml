<!-- The picker preview before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="120dp"
    android:height="120dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path
        android:fillColor="@color/surface"
        android:pathData="M16 0H104a16 16 0 0 1 16 16V104a16 16 0 0 1 -16 16H16a16 16 0 0 1 -16 -16V16a16 16 0 0 1 16 -16z" />
    <path
        android:pathData="M60 20a30 30 0 1 1 0 60a30 30 0 1 1 0 -60"
        android:strokeColor="@color/surface_raised"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M60 20a30 30 0 1 1 -27.1 42.8"
        android:strokeColor="@color/indicator"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M32 100h56"
        android:strokeColor="@color/on_surface_variant"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="6" />
</vector>
