"""Real WebSocket clients, with events published through Redis as a worker publishes them."""

from contextlib import ExitStack
from dataclasses import asdict
from datetime import timedelta
from queue import Empty, Queue
from threading import Thread
from uuid import uuid4

import pytest
import socketio
from werkzeug.serving import make_server

from lastloaf.accounts.tokens import TOKEN_LIFETIME, create_token
from lastloaf.database import db, get_current_time
from lastloaf.gateways.push import PushMessage
from lastloaf.notifications.events import emit_order_update, emit_store_update
from lastloaf.notifications.socket_push import SocketPushGateway
from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.support.helpers import post_thread

EVENT_TIMEOUT_SECONDS = 15
SUBSCRIPTION_PROBE_COUNT = 100
PUSH_MESSAGE = PushMessage(uuid4(), "ready", "Title", "Body", "orders/1")


class RecordingClient(socketio.Client):
    def __init__(self, origin):
        super().__init__(reconnection=False, websocket_extra_options={"origin": origin})
        self.events = Queue()
        self.on("*", lambda name, payload: self.events.put((name, payload)))
        self.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))

    def disconnect(self):
        # A closing handshake waits 3 seconds for a frame that the reader thread has consumed.
        self.eio.ws.abort()

    def receive_event(self, timeout=EVENT_TIMEOUT_SECONDS):
        return self.events.get(timeout=timeout)


@pytest.fixture(scope="module")
def server_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(config, server_url):
    with ExitStack() as stack:

        def connect(auth):
            socket = RecordingClient(config.public_url)
            stack.callback(socket.disconnect)
            socket.connect(
                server_url, auth=auth, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
            )
            return socket

        yield connect


@pytest.fixture
def connect_user(connect_socket):
    def connect(user, device_token=None):
        return connect_socket({"token": create_token(user), "deviceToken": device_token})

    probe_user = create_user()
    wait_until_subscribed(connect(probe_user), probe_user)
    return connect


def wait_until_subscribed(socket, user):
    """The server subscribes to Redis in the background, after its first connection."""
    for _ in range(SUBSCRIPTION_PROBE_COUNT):
        publish_store_update(user)
        try:
            return socket.receive_event(EVENT_TIMEOUT_SECONDS / SUBSCRIPTION_PROBE_COUNT)
        except Empty:
            continue
    raise TimeoutError(f"no event arrived in {EVENT_TIMEOUT_SECONDS} seconds")


def publish_store_update(owner):
    emit_store_update(uuid4(), owner.id)
    db.session.commit()


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 1}, "token"])
def test_connection_without_a_valid_token_is_refused(connect_socket, auth):
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(auth)


def test_connection_of_a_deleted_user_is_refused(client, connect_socket):
    user = create_user()
    token = create_token(user)
    client.delete("/me", headers=build_auth_headers(user))

    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket({"token": token})


def test_order_update_reaches_its_user(connect_user):
    user, order_id, store_id = create_user(), uuid4(), uuid4()
    socket = connect_user(user)

    emit_order_update(order_id, store_id, "ready", [user.id, None])
    db.session.commit()

    payload = {"orderId": str(order_id), "storeId": str(store_id), "status": "ready"}
    assert socket.receive_event() == ("order:update", payload)


@pytest.mark.parametrize("recipient_id", [uuid4(), None], ids=["another user", "deleted user"])
def test_order_update_does_not_reach_other_users(connect_user, recipient_id):
    user = create_user()
    socket = connect_user(user)

    emit_order_update(uuid4(), uuid4(), "ready", [recipient_id])
    publish_store_update(user)

    assert socket.receive_event()[0] == "store:update"


def test_thread_update_reaches_the_agents(client, connect_user):
    socket = connect_user(create_agent())

    thread_id = post_thread(client, create_user()).json["id"]

    assert socket.receive_event() == ("thread:update", {"threadId": thread_id})


def test_push_reaches_a_registered_device(connect_user):
    user = create_user()
    socket = connect_user(user, "phone")
    SocketPushGateway().register(user.id, "phone")

    SocketPushGateway().send(user.id, PUSH_MESSAGE)

    assert socket.receive_event() == ("push", asdict(PUSH_MESSAGE) | {"id": str(PUSH_MESSAGE.id)})


def test_push_does_not_reach_an_unregistered_device(connect_user):
    user = create_user()
    socket = connect_user(user, "tablet")
    SocketPushGateway().register(user.id, "phone")

    SocketPushGateway().send(user.id, PUSH_MESSAGE)
    publish_store_update(user)

    assert socket.receive_event()[0] == "store:update"


def test_deletion_disconnects_the_socket(client, connect_user):
    user = create_user()
    socket = connect_user(user)

    client.delete("/me", headers=build_auth_headers(user))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)


def test_password_change_disconnects_the_socket(client, connect_user):
    user = create_user()
    socket = connect_user(user)

    client.put("/me/password", json={"password": "new password"}, headers=build_auth_headers(user))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)


def test_token_expiry_disconnects_the_socket(connect_socket, time_machine):
    time_machine.move_to(get_current_time() - TOKEN_LIFETIME + timedelta(seconds=10))
    token = create_token(create_user())
    time_machine.shift(TOKEN_LIFETIME - timedelta(seconds=10))
    socket = connect_socket({"token": token})

    time_machine.shift(timedelta(seconds=10))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)
