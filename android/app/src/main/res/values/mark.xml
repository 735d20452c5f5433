<resources>
    <!-- The rook with a keyhole, on a 24 by 24 grid. -->
    <string name="mark_path" translatable="false">M5,2h3.2v2.5h2.2V2h3.2v2.5h2.2V2H19v5.2l-2,1.8v8l2,2v3H5v-3l2,-2V9L5,7.2zM11.1,13.1l-0.6,3.9h3l-0.6,-3.9a2.1,2.1 0,1 0,-1.8 0z</string>
</resources>
