<resources>
    <string name="channel_updates">Pedidos, ofertas y mensajes</string>
    <string name="channel_reminders">Recordatorios de recogida</string>
</resources>
