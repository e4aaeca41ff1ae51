<!-- Android uses only the alpha channel of a status bar icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="1.4"
        android:scaleY="1.4">
        <path
            android:pathData="M63 39.5A17 17 0 1 0 63 60.5M50 23V33M50 67V77"
            android:strokeColor="#FFFFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
