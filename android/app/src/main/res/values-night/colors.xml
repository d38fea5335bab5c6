<resources>
    <color name="window_background">#0F172A</color>
</resources>
