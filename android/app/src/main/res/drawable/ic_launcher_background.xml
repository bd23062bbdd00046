<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:startColor="#634220" android:endColor="#13110f" />
</shape>
