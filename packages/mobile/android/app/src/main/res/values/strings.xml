<resources>
    <string name="app_name">Subway Stop Alarm</string>
    <string name="launcher_name">Stop Alarm</string>
    <string name="watching">Watching for your stop</string>
</resources>
