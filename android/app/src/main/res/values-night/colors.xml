<resources>
    <color name="background">#131517</color>
    <color name="text">#E4E6E8</color>
    <color name="secondary_text">#B9BFC6</color>
    <color name="outline">#8B9299</color>
    <color name="primary">#FF9760</color>
    <color name="on_primary">#3A1300</color>
    <bool name="light_theme">false</bool>
</resources>
