<!-- Lucide's circle-check-big. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/background" android:pathData="M2 24a22 22 0 1 0 44 0a22 22 0 1 0 -44 0" />
    <group android:translateX="12" android:translateY="12">
        <path
            android:pathData="M21.801 10A10 10 0 1 1 17 3.335 M0 0m9 11 3 3L22 4"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
