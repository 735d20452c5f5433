<resources>
    <string name="app_name" translatable="false">Rookgate</string>

    <string name="overlay_title">%1$s is locked</string>
    <string name="overlay_text">Solve a chess puzzle to open it.</string>
    <string name="overlay_solve">Solve to unlock</string>
    <string name="overlay_go_home">Go home</string>

    <string name="channel_status">Lock status</string>
    <string name="status_title">Locks active</string>
    <string name="status_text">Locked apps open with a chess puzzle.</string>

    <string name="channel_warnings">Lock warnings</string>
    <string name="warning_title">Locks are not working</string>
    <string name="warning_permission_lost">A permission was turned off. Tap to grant it again.</string>
    <string name="warning_service_refused">Android stopped Rookgate in the background. Tap to start it again.</string>
</resources>
