<resources>
    <color name="page">#171210</color>
    <color name="accent">#EE9468</color>
</resources>
