<resources>
    <color name="background">#F3F4F5</color>
    <color name="text">#191C1F</color>
    <color name="secondary_text">#484E55</color>
    <color name="outline">#727980</color>
    <color name="primary">#B53D00</color>
    <color name="on_primary">#FFFFFF</color>
    <bool name="light_theme">true</bool>

    <color name="icon_background">#1F2225</color>
    <color name="icon_foreground">#FF9760</color>
</resources>
