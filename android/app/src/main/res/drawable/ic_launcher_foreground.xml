<!-- The pin of src/assets/logo.svg, scaled to the central 72dp of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:fillColor="#0F172A"
            android:pathData="M48,14 a27,27 0 0 0 -27,27 c0,19 27,42 27,42 s27,-23 27,-42 a27,27 0 0 0 -27,-27 z" />
        <path
            android:pathData="M34,33 q7,-6 14,0 t14,0 M34,43 q7,-6 14,0 t14,0"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
        <path
            android:pathData="M39,53 q4.5,-4 9,0 t9,0"
            android:strokeColor="#FFB800"
            android:strokeLineCap="round"
            android:strokeWidth="4.5" />
    </group>
</vector>
