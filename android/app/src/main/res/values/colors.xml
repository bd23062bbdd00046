<resources>
    <color name="background">#f7f1e6</color>
</resources>
