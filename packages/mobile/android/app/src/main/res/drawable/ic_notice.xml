<!-- The mark without the margin that a launcher icon needs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-27">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M54,29a3,3 0,0 1,3 3v0.8c6.3,1.4 10.5,6.6 10.5,13.4v7.3l3.6,5.2c0.9,1.4 0,3.3 -1.7,3.3H38.6c-1.7,0 -2.6,-1.9 -1.7,-3.3l3.6,-5.2v-7.3c0,-6.8 4.2,-12 10.5,-13.4V32a3,3 0,0 1,3 -3z" />
        <path
            android:pathData="M34,71h14M60,71h14M48,71a6,6 0,1 0,12 0a6,6 0,1 0,-12 0z"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>
