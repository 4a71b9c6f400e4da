<resources>
    <color name="accent">#1565C0</color>
    <color name="page">#FDFBF6</color>
</resources>
