<!-- The picker preview before Android 12. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="260dp"
    android:height="120dp"
    android:viewportWidth="260"
    android:viewportHeight="120">
    <path
        android:fillColor="@color/surface"
        android:pathData="M16 0H244a16 16 0 0 1 16 16V104a16 16 0 0 1 -16 16H16a16 16 0 0 1 -16 -16V16a16 16 0 0 1 16 -16z" />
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
    <path
        android:pathData="M122 26h64"
        android:strokeColor="@color/on_surface"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M120 46h80M120 60h60"
        android:strokeColor="@color/on_surface_variant"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="5" />
    <path
        android:pathData="M121 98h118"
        android:strokeColor="@color/surface_raised"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
    <path
        android:pathData="M121 98h76"
        android:strokeColor="@color/success"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="8" />
</vector>
