<!-- The paths of docs/images/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M58.14,38.55 L69.45,49.86 L65.31,65.31 L49.86,69.45 L38.55,58.14 L42.69,42.69 Z M54,47.5 A6.5,6.5 0 1 0 54,60.5 A6.5,6.5 0 1 0 54,47.5 Z" />
    <path
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="5"
        android:pathData="M75.65,66.5 A25,25 0 1 1 60.47,29.85" />
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M72.58,31.77 A5.5,5.5 0 1 0 72.58,42.77 A5.5,5.5 0 1 0 72.58,31.77 Z" />
</vector>
