<!-- The colours of the same names in src/config/theme.ts. -->
<resources>
    <color name="primary">#FFB800</color>
    <color name="link">#B45309</color>
    <color name="screen">#F8FAFC</color>
</resources>
