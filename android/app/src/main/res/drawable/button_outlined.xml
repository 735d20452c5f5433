<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="?android:attr/colorControlHighlight">
    <item>
        <shape>
            <corners android:radius="8dp" />
            <solid android:color="@color/background" />
            <stroke android:width="1dp" android:color="@color/outline" />
        </shape>
    </item>
</ripple>
