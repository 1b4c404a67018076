<!-- assets/logo.svg, scaled into the 66 dp safe zone. Themed icons use only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="0.8" android:scaleY="0.8" android:translateX="28.4" android:translateY="37.6">
        <path android:fillColor="#FFFFFF" android:pathData="M2,13h26.5a2,2 0 0 1 2,2v14a2,2 0 0 1 -2,2h-26.5a2,2 0 0 1 -2,-2v-14a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFFFFF" android:pathData="M35.5,13h26.5a2,2 0 0 1 2,2v14a2,2 0 0 1 -2,2h-26.5a2,2 0 0 1 -2,-2v-14a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFC53D" android:pathData="M15.5,5h33a2.5,2.5 0 0 1 2.5,2.5v1a2.5,2.5 0 0 1 -2.5,2.5h-33a2.5,2.5 0 0 1 -2.5,-2.5v-1a2.5,2.5 0 0 1 2.5,-2.5z" />
        <path android:fillColor="#FFC53D" android:pathData="M15.5,33h33a2.5,2.5 0 0 1 2.5,2.5v1a2.5,2.5 0 0 1 -2.5,2.5h-33a2.5,2.5 0 0 1 -2.5,-2.5v-1a2.5,2.5 0 0 1 2.5,-2.5z" />
        <path android:fillColor="#FFC53D" android:pathData="M19,0h1a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2z" />
        <path android:fillColor="#FFC53D" android:pathData="M44,0h1a2,2 0 0 1 2,2v4a2,2 0 0 1 -2,2h-1a2,2 0 0 1 -2,-2v-4a2,2 0 0 1 2,-2z" />
    </group>
</vector>
