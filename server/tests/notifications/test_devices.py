from unittest.mock import patch
from uuid import UUID

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select

from lastloaf.database import db
from lastloaf.gateways import Gateways
from lastloaf.notifications import socket_push
from lastloaf.notifications.models import Device
from lastloaf.notifications.socket_push import SocketPushGateway
from tests.accounts.factories import build_auth_headers, create_user

gateway = SocketPushGateway()


def get_user_ids_by_token() -> dict[str, UUID]:
    return dict(db.session.execute(select(Device.token, Device.user_id)).all())


def test_put_registers_the_device(client: FlaskClient, gateways: Gateways) -> None:
    user = create_user()

    client.put("/devices/phone", headers=build_auth_headers(user))

    assert gateways.push.user_ids_by_token["phone"] == user.id


def test_delete_unregisters_the_device(client: FlaskClient, gateways: Gateways) -> None:
    user = create_user()
    gateways.push.register(user.id, "phone")

    client.delete("/devices/phone", headers=build_auth_headers(user))

    assert "phone" not in gateways.push.user_ids_by_token


@pytest.mark.parametrize("token", ["%00", "a" * 201])
def test_malformed_device_token_is_refused(client: FlaskClient, token: str) -> None:
    response = client.put(f"/devices/{token}", headers=build_auth_headers(create_user()))

    assert response.json["fields"] == {"token": "invalid"}


def test_device_moves_to_the_user_who_signed_in_last() -> None:
    gateway.register(create_user().id, "phone")
    user = create_user()

    gateway.register(user.id, "phone")

    assert get_user_ids_by_token() == {"phone": user.id}


def test_another_user_cannot_unregister_a_device() -> None:
    gateway.register(create_user().id, "phone")

    gateway.unregister(create_user().id, "phone")

    assert "phone" in get_user_ids_by_token()


def test_oldest_device_is_removed_at_the_limit() -> None:
    user = create_user()
    gateway.register(user.id, "old")

    with patch.object(socket_push, "MAX_DEVICES_PER_USER", 1):
        gateway.register(user.id, "new")

    assert list(get_user_ids_by_token()) == ["new"]
