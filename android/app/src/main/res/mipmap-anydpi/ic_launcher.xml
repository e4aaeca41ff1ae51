<!-- For Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.92"
        android:scaleY="0.92">
        <path
            android:fillColor="@color/coin"
            android:pathData="M0 50A50 50 0 1 0 100 50A50 50 0 1 0 0 50Z" />
        <path
            android:pathData="M63 39.5A17 17 0 1 0 63 60.5M50 23V33M50 67V77"
            android:strokeColor="@color/on_coin"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
