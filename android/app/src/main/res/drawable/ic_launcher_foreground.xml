<!-- Scaled to fit the 66dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="100"
    android:viewportHeight="100">
    <group
        android:pivotX="50"
        android:pivotY="50"
        android:scaleX="0.7"
        android:scaleY="0.7">
        <path
            android:pathData="M63 39.5A17 17 0 1 0 63 60.5M50 23V33M50 67V77"
            android:strokeColor="@color/on_coin"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
    </group>
</vector>
