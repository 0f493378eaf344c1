<resources>
  <color name="page">#FFFFFF</color>
  <color name="accent">#0B6FB0</color>
</resources>
