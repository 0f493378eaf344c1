<!-- The mark inside the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group
    android:scaleX="1.75"
    android:scaleY="1.75"
    android:translateX="33"
    android:translateY="33">
    <path
      android:fillColor="@color/accent"
      android:pathData="M3,0h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
    <path
      android:fillColor="@color/accent"
      android:pathData="M18.5,0a5.5,5.5 0 0 1 0,11H14a1,1 0 0 1 -1,-1V5.5A5.5,5.5 0 0 1 18.5,0z" />
    <path
      android:fillColor="@color/accent"
      android:pathData="M3,13h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
    <path
      android:fillColor="@color/accent"
      android:pathData="M16,13h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
  </group>
</vector>
