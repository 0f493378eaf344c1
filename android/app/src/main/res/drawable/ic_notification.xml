<!-- The mark as a status bar icon, of which Android uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="28"
  android:viewportHeight="28">
  <group
    android:translateX="2"
    android:translateY="2">
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M3,0h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M18.5,0a5.5,5.5 0 0 1 0,11H14a1,1 0 0 1 -1,-1V5.5A5.5,5.5 0 0 1 18.5,0z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M3,13h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
    <path
      android:fillColor="#FFFFFF"
      android:pathData="M16,13h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
  </group>
</vector>
