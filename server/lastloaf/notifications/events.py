"""Socket.IO events that tell open screens to refetch. Each is sent after the next commit."""

from collections.abc import Iterable, Mapping
from enum import StrEnum
from uuid import UUID

from flask import current_app

from lastloaf.transactions import run_after_commit


class SocketEvent(StrEnum):
    ORDER_UPDATE = "order:update"
    STORE_UPDATE = "store:update"
    THREAD_UPDATE = "thread:update"
    PUSH = "push"


def emit_order_update(
    order_id: UUID, store_id: UUID, status: str, user_ids: Iterable[UUID | None]
) -> None:
    payload = {"orderId": str(order_id), "storeId": str(store_id), "status": str(status)}
    emit_after_commit(SocketEvent.ORDER_UPDATE, payload, user_ids)


def emit_store_update(store_id: UUID, owner_id: UUID | None) -> None:
    emit_after_commit(SocketEvent.STORE_UPDATE, {"storeId": str(store_id)}, [owner_id])


def emit_thread_update(thread_id: UUID, user_ids: Iterable[UUID | None]) -> None:
    emit_after_commit(SocketEvent.THREAD_UPDATE, {"threadId": str(thread_id)}, user_ids)


def emit_after_commit(
    event_name: SocketEvent, payload: Mapping[str, str], user_ids: Iterable[UUID | None]
) -> None:
    rooms = [get_user_room(user_id) for user_id in user_ids if user_id]
    run_after_commit(lambda: publish_event(event_name, payload, rooms))


def publish_event(event_name: SocketEvent, payload: Mapping[str, str], rooms: list[str]) -> None:
    """Publish through Redis to every API instance. The publisher logs a failure and returns."""
    # Socket.IO treats an empty list of rooms as a broadcast.
    if rooms:
        current_app.extensions["socket_publisher"].emit(event_name, payload, "/", room=rooms)


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_device_room(user_id: UUID, device_token: str) -> str:
    return f"device:{user_id}:{device_token}"
