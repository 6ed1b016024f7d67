"""The production PushGateway, which emits to a user's registered devices over Socket.IO."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from lastloaf.accounts.locks import lock_users
from lastloaf.database import db, get_current_time
from lastloaf.gateways.push import PushMessage
from lastloaf.notifications.events import SocketEvent, get_device_room, publish_event
from lastloaf.notifications.models import Device
from lastloaf.transactions import end_read_transaction

# Every reinstallation generates a new token, so the oldest ones are removed.
MAX_DEVICES_PER_USER = 10


class SocketPushGateway:
    def register(self, user_id: UUID, token: str) -> None:
        if not lock_users(user_id):
            return
        values = {"user_id": user_id, "registered_at": get_current_time()}
        db.session.execute(
            insert(Device)
            .values(token=token, **values)
            .on_conflict_do_update(index_elements=[Device.token], set_=values)
        )
        surplus_tokens = (
            select(Device.token)
            .where(Device.user_id == user_id)
            .order_by(Device.registered_at.desc())
            .offset(MAX_DEVICES_PER_USER)
        )
        db.session.execute(delete(Device).where(Device.token.in_(surplus_tokens)))
        db.session.commit()

    def unregister(self, user_id: UUID, token: str) -> None:
        db.session.execute(delete(Device).where(Device.token == token, Device.user_id == user_id))
        db.session.commit()

    def send(self, user_id: UUID, message: PushMessage) -> bool:
        tokens = db.session.scalars(select(Device.token).where(Device.user_id == user_id)).all()
        end_read_transaction()
        payload = {name: str(value) for name, value in asdict(message).items()}
        rooms = [get_device_room(user_id, token) for token in tokens]
        publish_event(SocketEvent.PUSH, payload, rooms)
        return bool(tokens)
