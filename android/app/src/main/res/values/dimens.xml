<resources>
    <dimen name="cached_icon_size">48dp</dimen>
    <dimen name="overlay_gap">8dp</dimen>
    <dimen name="overlay_icon_size">48dp</dimen>
</resources>
