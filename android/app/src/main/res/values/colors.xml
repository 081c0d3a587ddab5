<resources>
    <!-- These two repeat src/theme.ts. -->
    <color name="app_background">#F2F2F2</color>
    <color name="app_primary">#0A66D6</color>

    <color name="ic_launcher_background">#0A66D6</color>
</resources>
