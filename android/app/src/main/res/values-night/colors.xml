<resources>
  <color name="page">#000000</color>
  <color name="accent">#1DA1F2</color>
</resources>
