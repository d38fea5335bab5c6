<resources>
    <color name="brand">#4F46E5</color>
    <color name="window_background">#F8FAFC</color>
</resources>
