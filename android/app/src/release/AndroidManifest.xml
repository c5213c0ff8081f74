<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Purchases go through the Play Store's process, so the app opens no connection. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
