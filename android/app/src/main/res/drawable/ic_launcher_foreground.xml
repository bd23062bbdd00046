<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#f7b23b"
        android:pathData="M32.50,56.73h2.10a3.50,3.50 0 0 1 3.50,3.50v6.64a3.50,3.50 0 0 1 -3.50,3.50h-2.10a3.50,3.50 0 0 1 -3.50,-3.50v-6.64a3.50,3.50 0 0 1 3.50,-3.50z" />
    <path
        android:fillColor="#f6f0e5"
        android:pathData="M42.72,51.27h2.10a3.50,3.50 0 0 1 3.50,3.50v12.10a3.50,3.50 0 0 1 -3.50,3.50h-2.10a3.50,3.50 0 0 1 -3.50,-3.50v-12.10a3.50,3.50 0 0 1 3.50,-3.50z" />
    <path
        android:fillColor="#f6f0e5"
        android:pathData="M52.95,45.82h2.10a3.50,3.50 0 0 1 3.50,3.50v17.55a3.50,3.50 0 0 1 -3.50,3.50h-2.10a3.50,3.50 0 0 1 -3.50,-3.50v-17.55a3.50,3.50 0 0 1 3.50,-3.50z" />
    <path
        android:fillColor="#f6f0e5"
        android:pathData="M63.18,43.09h2.10a3.50,3.50 0 0 1 3.50,3.50v20.28a3.50,3.50 0 0 1 -3.50,3.50h-2.10a3.50,3.50 0 0 1 -3.50,-3.50v-20.28a3.50,3.50 0 0 1 3.50,-3.50z" />
    <path
        android:fillColor="#f6f0e5"
        android:pathData="M73.41,37.64h2.10a3.50,3.50 0 0 1 3.50,3.50v25.73a3.50,3.50 0 0 1 -3.50,3.50h-2.10a3.50,3.50 0 0 1 -3.50,-3.50v-25.73a3.50,3.50 0 0 1 3.50,-3.50z" />
</vector>
