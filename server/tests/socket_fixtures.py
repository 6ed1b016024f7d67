"""Real WebSocket clients, with events published through Redis as a worker publishes them."""

from collections.abc import Callable, Iterator
from contextlib import ExitStack
from queue import Empty, Queue
from typing import Any
from uuid import uuid4

import pytest
import socketio
from flask import Flask

from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import create_token
from lastloaf.config import Config
from lastloaf.database import db
from lastloaf.gateways.push import PushMessage
from lastloaf.notifications.events import emit_store_update
from tests.accounts.factories import create_user
from tests.servers import serve_app

EVENT_TIMEOUT_SECONDS = 15
SUBSCRIPTION_PROBE_COUNT = 100
PUSH_MESSAGE = PushMessage(uuid4(), "ready", "Title", "Body", "orders/1")


class RecordingClient(socketio.Client):
    def __init__(self, origin: str) -> None:
        super().__init__(reconnection=False, websocket_extra_options={"origin": origin})
        self.events = Queue()
        self.on("*", lambda name, payload: self.events.put((name, payload)))
        self.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))

    def disconnect(self) -> None:
        # A closing handshake waits 3 seconds for a frame that the reader thread has consumed.
        self.eio.ws.abort()

    def receive_event(self, timeout: float = EVENT_TIMEOUT_SECONDS) -> tuple[str, Any]:
        return self.events.get(timeout=timeout)


@pytest.fixture(scope="module")
def server_url(app: Flask) -> Iterator[str]:
    with serve_app(app) as url:
        yield url


@pytest.fixture
def connect_socket(
    config: Config, server_url: str
) -> Iterator[Callable[[object], RecordingClient]]:
    with ExitStack() as stack:

        def connect(auth: object) -> RecordingClient:
            socket = RecordingClient(config.public_url)
            stack.callback(socket.disconnect)
            socket.connect(
                server_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
            )
            return socket

        yield connect


@pytest.fixture
def connect_user(
    connect_socket: Callable[[object], RecordingClient],
) -> Callable[..., RecordingClient]:
    def connect(user: User, device_token: str | None = None) -> RecordingClient:
        return connect_socket({"token": create_token(user), "deviceToken": device_token})

    probe_user = create_user()
    wait_until_subscribed(connect(probe_user), probe_user)
    return connect


def wait_until_subscribed(socket: RecordingClient, user: User) -> None:
    """The server subscribes to Redis in the background, after its first connection."""
    for _ in range(SUBSCRIPTION_PROBE_COUNT):
        publish_store_update(user)
        try:
            socket.receive_event(EVENT_TIMEOUT_SECONDS / SUBSCRIPTION_PROBE_COUNT)
        except Empty:
            continue
        return
    raise TimeoutError(f"no event arrived in {EVENT_TIMEOUT_SECONDS} seconds")


def publish_store_update(owner: User) -> None:
    emit_store_update(uuid4(), owner.id)
    db.session.commit()


def list_pending_event_names(socket: RecordingClient, user: User) -> list[str]:
    """Events arrive in order, so a marker that is published last ends the list."""
    marker = {"storeId": str(uuid4())}
    emit_store_update(marker["storeId"], user.id)
    db.session.commit()
    return [name for name, _ in iter(socket.receive_event, ("store:update", marker))]
