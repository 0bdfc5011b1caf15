<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.75"
        android:scaleY="1.75"
        android:translateX="33"
        android:translateY="33">
        <path
            android:pathData="@string/bell_path"
            android:strokeColor="@android:color/white"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
