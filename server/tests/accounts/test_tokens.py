from datetime import timedelta

import jwt
import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from lastloaf.accounts.models import Role
from lastloaf.database import db, get_current_time
from tests.accounts.factories import build_auth_headers, create_user
from tests.accounts.helpers import build_session_headers

# One route with login_required, and one with token_required.
USER_PATH = "/me"
NEARBY_PATH = "/listings?lat=37.77&lng=-122.42&radiusKm=5"


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_is_refused(client: FlaskClient, header: str) -> None:
    assert client.get("/me", headers={"Authorization": header}).status_code == 401


def test_token_expires_after_30_days(client: FlaskClient, time_machine: TimeMachineFixture) -> None:
    headers = build_auth_headers(create_user())
    time_machine.move_to(get_current_time() + timedelta(days=30))

    assert client.get("/me", headers=headers).status_code == 401


@pytest.mark.parametrize("path", [USER_PATH, NEARBY_PATH])
def test_revoked_token_is_refused(client: FlaskClient, path: str) -> None:
    user = create_user()
    headers = build_auth_headers(user)
    user.token_version += 1
    db.session.commit()

    assert client.get(path, headers=headers).status_code == 401


@pytest.mark.parametrize("path", [USER_PATH, NEARBY_PATH])
def test_deleted_users_token_is_refused(client: FlaskClient, path: str) -> None:
    user = create_user()
    headers = build_auth_headers(user)
    db.session.delete(user)
    db.session.commit()

    assert client.get(path, headers=headers).status_code == 401


def test_refresh_extends_the_session(client: FlaskClient, time_machine: TimeMachineFixture) -> None:
    headers = build_auth_headers(create_user())
    time_machine.move_to(get_current_time() + timedelta(days=29))
    refreshed_headers = build_session_headers(client.post("/auth/refresh", headers=headers))
    time_machine.shift(timedelta(days=29))

    assert client.get("/me", headers=refreshed_headers).status_code == 200


def test_refreshed_token_has_the_current_roles(client: FlaskClient) -> None:
    user = create_user()
    headers = build_auth_headers(user)
    user.grant_role(Role.OPERATOR)
    db.session.commit()

    token = client.post("/auth/refresh", headers=headers).json["token"]

    assert jwt.decode(token, options={"verify_signature": False})["roles"] == ["buyer", "operator"]
