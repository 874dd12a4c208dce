<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M38 30h32a2 2 0 0 1 2 2v44a2 2 0 0 1-2 2H38a2 2 0 0 1-2-2V32a2 2 0 0 1 2-2z" android:fillColor="#faf5e9" />
        <path android:pathData="M36 39h36v1H36zM36 48.5h36v1H36zM36 58h36v1H36zM36 67.5h36v1H36z" android:fillColor="#d9d0b9" />
        <path android:pathData="M43.3 30h1.4v48h-1.4z" android:fillColor="#d98a7e" />
        <path android:pathData="M49.5 55.5l6 6.5 11-17" android:strokeColor="#1f3f94" android:strokeWidth="4.2" android:strokeLineCap="round" android:strokeLineJoin="round" />
    </group>
</vector>
