<resources>
    <color name="background">#F3EEE2</color>
    <color name="primary">#0A7A3A</color>
    <bool name="is_light_theme">true</bool>
</resources>
