<resources>
    <color name="app_background">#010101</color>
    <color name="app_primary">#4DA3FF</color>
</resources>
