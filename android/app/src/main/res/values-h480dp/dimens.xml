<resources>
    <dimen name="overlay_gap">24dp</dimen>
    <dimen name="overlay_icon_size">88dp</dimen>
</resources>
