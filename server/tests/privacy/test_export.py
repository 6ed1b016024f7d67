from typing import Any

from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers, create_user


def export_data(client: FlaskClient, user: User) -> dict[str, Any]:
    return client.get("/me/export", headers=build_auth_headers(user)).json


def list_populated_sections(data: dict[str, Any]) -> set[str]:
    return {name for name, section in data.items() if section}


def create_export_url(client: FlaskClient, user: User) -> str:
    return client.post("/me/export-link", headers=build_auth_headers(user)).json["url"]


def test_export_has_every_kind_of_data(client: FlaskClient, active_user: User) -> None:
    data = export_data(client, active_user)

    assert list_populated_sections(data) == data.keys()


def test_export_has_no_data_of_other_users(client: FlaskClient, active_user: User) -> None:
    assert list_populated_sections(export_data(client, create_user())) == {"exportedAt", "user"}


def test_export_has_no_pickup_code(client: FlaskClient, active_user: User) -> None:
    [order] = export_data(client, active_user)["orders"]

    assert "pickupCode" not in order


def test_link_downloads_the_export_without_a_bearer_token(client: FlaskClient) -> None:
    user = create_user()

    response = client.get(create_export_url(client, user))

    assert response.json["user"]["email"] == user.email
    assert response.headers["Content-Disposition"].startswith("attachment")


def test_link_is_revoked_with_the_sessions(client: FlaskClient) -> None:
    user = create_user()
    url = create_export_url(client, user)

    client.put("/me/password", json={"password": "new password"}, headers=build_auth_headers(user))

    assert client.get(url).status_code == 404
