<resources>
    <style name="OverlayColumn">
        <item name="android:layout_width">440dp</item>
    </style>
</resources>
