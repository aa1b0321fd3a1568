<resources>
    <color name="background">#141412</color>
    <color name="primary">#35C770</color>
    <bool name="is_light_theme">false</bool>
</resources>
