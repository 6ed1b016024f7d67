import pytest
from flask.testing import FlaskClient

from lastloaf.config import Config
from tests.accounts.factories import build_auth_headers, create_user


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "Ada"),
        ("homePoint", {"lat": 0.0, "lng": -122.4}),
        ("homePoint", None),
        ("pushEnabled", False),
        ("alertEmailsEnabled", True),
        ("language", "es"),
        ("excludedAllergens", ["gluten", "soy"]),
    ],
)
def test_profile_change_is_saved(client: FlaskClient, field: str, value: object) -> None:
    headers = build_auth_headers(create_user(home_lat=1, home_lng=1))

    client.patch("/me", json={field: value}, headers=headers)

    assert client.get("/me", headers=headers).json[field] == value


@pytest.mark.parametrize(
    ("field", "value"),
    [("roles", ["support"]), ("email", "bob@example.com"), ("excludedAllergens", ["dust"])],
)
def test_profile_refuses_a_value_that_it_does_not_accept(
    client: FlaskClient, field: str, value: list[str] | str
) -> None:
    response = client.patch("/me", json={field: value}, headers=build_auth_headers(create_user()))

    assert response.json["fields"] == {field: "invalid"}


def test_social_links_come_from_the_configuration(client: FlaskClient, config: Config) -> None:
    items = client.get("/social-links").json["items"]

    assert tuple((item["network"], item["url"]) for item in items) == config.social_links
