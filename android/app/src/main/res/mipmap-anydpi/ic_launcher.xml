<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/launcher_background"
        android:pathData="M2 24a22 22 0 0 1 44 0a22 22 0 0 1 -44 0z" />
    <group
        android:scaleX="1.083"
        android:scaleY="1.083"
        android:translateX="11"
        android:translateY="11">
        <path
            android:pathData="@string/bell_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
