<!-- The picker preview before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="64dp"
    android:height="64dp"
    android:viewportWidth="64"
    android:viewportHeight="64">
    <path
        android:fillColor="@color/surface"
        android:pathData="M16 0H48a16 16 0 0 1 16 16V48a16 16 0 0 1 -16 16H16a16 16 0 0 1 -16 -16V16a16 16 0 0 1 16 -16z" />
    <path
        android:pathData="M40 18L29 29l-5 -5"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
    <path
        android:pathData="M18 45h28"
        android:strokeColor="@color/on_surface_variant"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
</vector>
