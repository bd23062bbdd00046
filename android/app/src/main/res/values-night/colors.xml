<resources>
    <color name="background">#13110f</color>
</resources>
