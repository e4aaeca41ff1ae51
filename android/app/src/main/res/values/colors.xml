<resources>
    <color name="canvas">#FFFFFF</color>
    <color name="coin">#D1AA67</color>
    <color name="on_coin">#171A20</color>
    <color name="accent">#86611E</color>
</resources>
