<resources>
    <color name="background">#ffffff</color>
    <color name="reader">#9a5b00</color>
    <color name="icon_ground">#16171a</color>
</resources>
