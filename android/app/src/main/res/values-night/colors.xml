<resources>
    <color name="accent">#9AD6AC</color>
</resources>
