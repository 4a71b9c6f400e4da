<resources>
    <color name="accent">#00E592</color>
    <color name="page">#131922</color>
</resources>
