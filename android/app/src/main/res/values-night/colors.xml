<resources>
    <color name="background">#111216</color>
</resources>
