<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:fillColor="@color/accent"
        android:pathData="M128 100h32a28 28 0 0 1 28 28v32a28 28 0 0 1 -28 28h-32a28 28 0 0 1 -28 -28v-32a28 28 0 0 1 28 -28z" />
    <group
        android:scaleX="1.833"
        android:scaleY="1.833"
        android:translateX="122"
        android:translateY="122">
        <path
            android:pathData="@string/bell_path"
            android:strokeColor="@color/on_accent"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
    </group>
</vector>
