<resources>
    <color name="canvas">#171A20</color>
    <color name="accent">#D1AA67</color>
</resources>
