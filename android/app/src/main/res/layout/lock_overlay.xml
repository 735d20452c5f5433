<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true">

    <LinearLayout
        style="@style/OverlayColumn"
        android:layout_height="wrap_content"
        android:layout_gravity="center_horizontal"
        android:gravity="center_horizontal"
        android:orientation="vertical"
        android:paddingHorizontal="24dp"
        android:paddingVertical="@dimen/overlay_gap">

        <TextView
            style="@style/OverlayHeading"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:drawableStart="@drawable/ic_mark"
            android:drawablePadding="4dp"
            android:drawableTint="@color/primary"
            android:gravity="center_vertical"
            android:text="@string/app_name"
            android:textSize="18sp" />

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_weight="1"
            android:gravity="center"
            android:orientation="vertical"
            android:paddingVertical="@dimen/overlay_gap">

            <ImageView
                android:id="@+id/overlay_icon"
                android:layout_width="@dimen/overlay_icon_size"
                android:layout_height="@dimen/overlay_icon_size"
                android:importantForAccessibility="no" />

            <TextView
                android:id="@+id/overlay_title"
                style="@style/OverlayHeading"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="@dimen/overlay_gap"
                android:gravity="center"
                android:textSize="30sp" />

            <TextView
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:layout_marginTop="4dp"
                android:gravity="center"
                android:text="@string/overlay_text"
                android:textColor="@color/secondary_text"
                android:textSize="16sp" />
        </LinearLayout>

        <Button
            android:id="@+id/overlay_solve"
            style="@style/OverlayButton"
            android:background="@drawable/button_filled"
            android:text="@string/overlay_solve"
            android:textColor="@color/on_primary" />

        <Button
            android:id="@+id/overlay_go_home"
            style="@style/OverlayButton"
            android:layout_marginTop="12dp"
            android:background="@drawable/button_outlined"
            android:text="@string/overlay_go_home"
            android:textColor="@color/text" />
    </LinearLayout>
</ScrollView>
