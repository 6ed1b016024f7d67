from collections.abc import Callable

import pytest
from flask.testing import FlaskClient
from socketio.exceptions import ConnectionError as SocketConnectionError

from lastloaf.database import db
from lastloaf.extensions import socketio
from lastloaf.notifications.events import SocketEvent
from lastloaf.notifications.socket_push import SocketPushGateway
from lastloaf.payments.payouts import sync_payouts
from lastloaf.stores.models import StoreStatus
from tests.contract.access_rules import SIGNED_OUT_ACTORS
from tests.contract.marketplace import Actor, Marketplace
from tests.contract.operations import send_request
from tests.socket_fixtures import PUSH_MESSAGE, RecordingClient, list_pending_event_names

DEVICE_TOKEN = "phone"


def confirm_order(client: FlaskClient, marketplace: Marketplace) -> None:
    send_request(client, marketplace, "confirmOrder", Actor.OPERATOR)


def send_message(client: FlaskClient, marketplace: Marketplace) -> None:
    send_request(client, marketplace, "sendMessage", Actor.BUYER)


def activate_store(client: FlaskClient, marketplace: Marketplace) -> None:
    marketplace.store.status = StoreStatus.DRAFT
    db.session.commit()
    sync_payouts(marketplace.store)


def push_to_buyer(client: FlaskClient, marketplace: Marketplace) -> None:
    SocketPushGateway().register(marketplace.order.buyer_id, DEVICE_TOKEN)
    SocketPushGateway().send(marketplace.order.buyer_id, PUSH_MESSAGE)


TRIGGERS_AND_RECIPIENTS = {
    SocketEvent.ORDER_UPDATE: (confirm_order, {Actor.BUYER, Actor.OPERATOR}),
    SocketEvent.THREAD_UPDATE: (send_message, {Actor.BUYER, Actor.SUPPORT}),
    SocketEvent.STORE_UPDATE: (activate_store, {Actor.OPERATOR}),
    SocketEvent.PUSH: (push_to_buyer, {Actor.BUYER}),
}


def test_server_handles_no_client_event() -> None:
    handlers = socketio.server.handlers

    assert {name: set(events) for name, events in handlers.items()} == {
        "/": {"connect", "disconnect"}
    }


@pytest.mark.parametrize("actor", SIGNED_OUT_ACTORS)
def test_signed_out_actor_cannot_connect(
    connect_socket: Callable[[object], RecordingClient], marketplace: Marketplace, actor: Actor
) -> None:
    with pytest.raises(SocketConnectionError, match="namespaces failed"):
        connect_socket({"token": marketplace.get_token(actor)})


@pytest.mark.parametrize("event", SocketEvent)
def test_event_reaches_only_its_recipients(
    client: FlaskClient,
    connect_user: Callable[..., RecordingClient],
    marketplace: Marketplace,
    event: SocketEvent,
) -> None:
    trigger_event, expected_recipients = TRIGGERS_AND_RECIPIENTS[event]
    # Everyone presents the buyer's device token.
    sockets = {actor: connect_user(user, DEVICE_TOKEN) for actor, user in marketplace.users.items()}

    trigger_event(client, marketplace)

    recipients = {
        actor
        for actor, socket in sockets.items()
        if event in list_pending_event_names(socket, marketplace.users[actor])
    }
    assert recipients == expected_recipients
