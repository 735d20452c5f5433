<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="?android:attr/colorControlHighlight">
    <item>
        <shape>
            <corners android:radius="8dp" />
            <solid android:color="@color/primary" />
        </shape>
    </item>
</ripple>
