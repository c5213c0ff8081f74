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
        android:pathData="M18 20h32"
        android:strokeColor="@color/on_surface_variant"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M20 78h60"
        android:strokeColor="@color/on_surface"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M19 100h82"
        android:strokeColor="@color/surface_raised"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M19 100h52"
        android:strokeColor="@color/success"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
</vector>
