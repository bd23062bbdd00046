<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="#ffffff"
        android:pathData="M2.54,13.20h0.92a1.54,1.54 0 0 1 1.54,1.54v2.92a1.54,1.54 0 0 1 -1.54,1.54h-0.92a1.54,1.54 0 0 1 -1.54,-1.54v-2.92a1.54,1.54 0 0 1 1.54,-1.54z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M7.04,10.80h0.92a1.54,1.54 0 0 1 1.54,1.54v5.32a1.54,1.54 0 0 1 -1.54,1.54h-0.92a1.54,1.54 0 0 1 -1.54,-1.54v-5.32a1.54,1.54 0 0 1 1.54,-1.54z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M11.54,8.40h0.92a1.54,1.54 0 0 1 1.54,1.54v7.72a1.54,1.54 0 0 1 -1.54,1.54h-0.92a1.54,1.54 0 0 1 -1.54,-1.54v-7.72a1.54,1.54 0 0 1 1.54,-1.54z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M16.04,7.20h0.92a1.54,1.54 0 0 1 1.54,1.54v8.92a1.54,1.54 0 0 1 -1.54,1.54h-0.92a1.54,1.54 0 0 1 -1.54,-1.54v-8.92a1.54,1.54 0 0 1 1.54,-1.54z" />
    <path
        android:fillColor="#ffffff"
        android:pathData="M20.54,4.80h0.92a1.54,1.54 0 0 1 1.54,1.54v11.32a1.54,1.54 0 0 1 -1.54,1.54h-0.92a1.54,1.54 0 0 1 -1.54,-1.54v-11.32a1.54,1.54 0 0 1 1.54,-1.54z" />
</vector>
