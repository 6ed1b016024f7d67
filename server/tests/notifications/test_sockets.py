from collections.abc import Callable
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID, uuid4

import pytest
import socketio
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from lastloaf.accounts.tokens import TOKEN_LIFETIME, create_token
from lastloaf.database import db, get_current_time
from lastloaf.notifications.events import emit_order_update
from lastloaf.notifications.socket_push import SocketPushGateway
from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.socket_fixtures import PUSH_MESSAGE, RecordingClient, publish_store_update
from tests.support.helpers import post_thread


@pytest.mark.parametrize("auth", [None, {}, {"token": "a.b.c"}, {"token": 1}, "token"])
def test_connection_without_a_valid_token_is_refused(
    connect_socket: Callable[[object], RecordingClient], auth: object
) -> None:
    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket(auth)


def test_connection_of_a_deleted_user_is_refused(
    client: FlaskClient, connect_socket: Callable[[object], RecordingClient]
) -> None:
    user = create_user()
    token = create_token(user)
    client.delete("/me", headers=build_auth_headers(user))

    with pytest.raises(socketio.exceptions.ConnectionError, match="namespaces failed"):
        connect_socket({"token": token})


def test_order_update_reaches_its_user(connect_user: Callable[..., RecordingClient]) -> None:
    user, order_id, store_id = create_user(), uuid4(), uuid4()
    socket = connect_user(user)

    emit_order_update(order_id, store_id, "ready", [user.id, None])
    db.session.commit()

    payload = {"orderId": str(order_id), "storeId": str(store_id), "status": "ready"}
    assert socket.receive_event() == ("order:update", payload)


@pytest.mark.parametrize("recipient_id", [uuid4(), None], ids=["another user", "deleted user"])
def test_order_update_does_not_reach_other_users(
    connect_user: Callable[..., RecordingClient], recipient_id: UUID | None
) -> None:
    user = create_user()
    socket = connect_user(user)

    emit_order_update(uuid4(), uuid4(), "ready", [recipient_id])
    publish_store_update(user)

    assert socket.receive_event()[0] == "store:update"


def test_thread_update_reaches_the_agents(
    client: FlaskClient, connect_user: Callable[..., RecordingClient]
) -> None:
    socket = connect_user(create_agent())

    thread_id = post_thread(client, create_user()).json["id"]

    assert socket.receive_event() == ("thread:update", {"threadId": thread_id})


def test_push_reaches_a_registered_device(connect_user: Callable[..., RecordingClient]) -> None:
    user = create_user()
    socket = connect_user(user, "phone")
    SocketPushGateway().register(user.id, "phone")

    SocketPushGateway().send(user.id, PUSH_MESSAGE)

    assert socket.receive_event() == ("push", asdict(PUSH_MESSAGE) | {"id": str(PUSH_MESSAGE.id)})


def test_push_does_not_reach_an_unregistered_device(
    connect_user: Callable[..., RecordingClient],
) -> None:
    user = create_user()
    socket = connect_user(user, "tablet")
    SocketPushGateway().register(user.id, "phone")

    SocketPushGateway().send(user.id, PUSH_MESSAGE)
    publish_store_update(user)

    assert socket.receive_event()[0] == "store:update"


def test_deletion_disconnects_the_socket(
    client: FlaskClient, connect_user: Callable[..., RecordingClient]
) -> None:
    user = create_user()
    socket = connect_user(user)

    client.delete("/me", headers=build_auth_headers(user))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)


def test_password_change_disconnects_the_socket(
    client: FlaskClient, connect_user: Callable[..., RecordingClient]
) -> None:
    user = create_user()
    socket = connect_user(user)

    client.put("/me/password", json={"password": "new password"}, headers=build_auth_headers(user))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)


def test_token_expiry_disconnects_the_socket(
    connect_socket: Callable[[object], RecordingClient], time_machine: TimeMachineFixture
) -> None:
    time_machine.move_to(get_current_time() - TOKEN_LIFETIME + timedelta(seconds=10))
    token = create_token(create_user())
    time_machine.shift(TOKEN_LIFETIME - timedelta(seconds=10))
    socket = connect_socket({"token": token})

    time_machine.shift(timedelta(seconds=10))

    assert socket.receive_event() == ("disconnect", socket.reason.SERVER_DISCONNECT)
