<resources>
    <string name="app_name" translatable="false">Lastloaf</string>
    <string name="channel_updates">Orders, offers and messages</string>
    <string name="channel_reminders">Pickup reminders</string>
</resources>
