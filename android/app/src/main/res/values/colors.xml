<resources>
    <color name="page">#FAF7F2</color>
    <color name="accent">#A84A22</color>
</resources>
