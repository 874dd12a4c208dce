<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M38 30h32a2 2 0 0 1 2 2v44a2 2 0 0 1-2 2H38a2 2 0 0 1-2-2V32a2 2 0 0 1 2-2zM44 30v48" android:strokeColor="#ffffff" android:strokeWidth="3" android:strokeLineCap="round" android:strokeLineJoin="round" />
        <path android:pathData="M49.5 55.5l6 6.5 11-17" android:strokeColor="#ffffff" android:strokeWidth="4.2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
