<resources>
    <color name="background">#16171a</color>
    <color name="reader">#f2b04b</color>
</resources>
