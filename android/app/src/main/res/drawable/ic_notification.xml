<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.9167"
        android:scaleY="0.9167"
        android:translateX="1"
        android:translateY="1">
        <path
            android:pathData="@string/bell_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
