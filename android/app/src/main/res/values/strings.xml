<resources>
    <string name="app_name">Tornante</string>
    <string name="ride_channel_name">Ride in progress</string>
    <string name="ride_channel_description">Shows time and distance on the lock screen while you record.</string>
</resources>
