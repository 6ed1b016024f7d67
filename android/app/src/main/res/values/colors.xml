<resources>
    <color name="brand">#1F5135</color>
    <color name="accent">#1F5135</color>
</resources>
