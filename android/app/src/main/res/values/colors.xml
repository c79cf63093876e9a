<resources>
    <color name="accent">#274DD3</color>
    <color name="background">#F8F8FA</color>
</resources>
