from datetime import timedelta
from typing import Any
from unittest.mock import patch

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from lastloaf.accounts import passwords
from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers, create_user
from tests.accounts.helpers import build_session_headers, sign_in_by_email_link
from tests.responses import get_error

PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


def register_user(client: FlaskClient, **overrides: str) -> TestResponse:
    body = {"email": "ada@example.com", "password": PASSWORD, "displayName": "Ada"}
    return client.post("/auth/register", json=body | overrides)


def log_in(client: FlaskClient, email: str, password: str = PASSWORD) -> TestResponse:
    return client.post("/auth/login", json={"email": email, "password": password})


def change_password(client: FlaskClient, headers: dict[str, str], **overrides: str) -> TestResponse:
    return client.put("/me/password", json={"password": NEW_PASSWORD} | overrides, headers=headers)


def test_registration_signs_in_a_buyer(client: FlaskClient) -> None:
    headers = build_session_headers(register_user(client))

    assert client.get("/me", headers=headers).json["roles"] == ["buyer"]


def test_registration_refuses_a_taken_email_in_another_case(client: FlaskClient) -> None:
    create_user(email="ada@example.com")

    response = register_user(client, email="ADA@example.com")

    assert get_error(response) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "", "required"),
        ("email", "ada", "invalid"),
        ("email", "ada@example.com\nBcc: bob@example.com", "invalid"),
        ("email", "=?utf-8?q?bob?=@example.com", "invalid"),
        ("email", "a" * 250 + "@example.com", "tooLong"),
        ("password", "a" * 7, "tooShort"),
        ("password", "a" * 129, "tooLong"),
        ("displayName", "   ", "required"),
        ("displayName", "a" * 61, "tooLong"),
        ("language", "fr", "invalid"),
    ],
)
def test_registration_names_the_invalid_field(
    client: FlaskClient, field: str, value: str, expected_code: str
) -> None:
    assert register_user(client, **{field: value}).json["fields"] == {field: expected_code}


def test_login_ignores_the_case_and_padding_of_the_email(client: FlaskClient) -> None:
    user = create_user(email="ada@example.com", password=PASSWORD)

    assert log_in(client, " Ada@Example.com ").json["user"]["id"] == str(user.id)


def test_login_accepts_either_encoding_of_an_accented_password(client: FlaskClient) -> None:
    user = create_user(password="contrase\u00f1a")

    assert log_in(client, user.email, "contrasen\u0303a").status_code == 200


def test_login_refuses_an_incorrect_password(client: FlaskClient) -> None:
    response = log_in(client, create_user(password=PASSWORD).email, "incorrect")

    assert get_error(response) == (401, "invalidCredentials")


def test_login_response_does_not_reveal_an_account(client: FlaskClient) -> None:
    user = create_user(password="another password")

    assert log_in(client, "unknown@example.com").json == log_in(client, user.email).json


def test_login_hashes_the_password_for_an_unknown_email(client: FlaskClient) -> None:
    with patch.object(passwords, "hash_password") as hash_password:
        log_in(client, "unknown@example.com")

    hash_password.assert_called_once_with(PASSWORD)


def test_changed_password_signs_in(client: FlaskClient) -> None:
    user = create_user(password=PASSWORD)

    change_password(client, build_auth_headers(user), currentPassword=PASSWORD)

    assert log_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_password_change_revokes_earlier_tokens(client: FlaskClient) -> None:
    headers = build_auth_headers(create_user())

    change_password(client, headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_password_change_returns_a_valid_token(client: FlaskClient) -> None:
    response = change_password(client, build_auth_headers(create_user()))

    assert client.get("/me", headers=build_session_headers(response)).status_code == 200


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [({}, "required"), ({"currentPassword": "incorrect"}, "incorrectPassword")],
)
def test_password_change_needs_the_current_password(
    client: FlaskClient, overrides: dict[str, Any], expected_code: str
) -> None:
    headers = build_auth_headers(create_user(password=PASSWORD))

    response = change_password(client, headers, **overrides)

    assert response.json["fields"] == {"currentPassword": expected_code}


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 422)])
def test_email_link_allows_a_password_reset_for_15_minutes(
    client: FlaskClient,
    time_machine: TimeMachineFixture,
    verified_user: User,
    minutes: int,
    expected_status: int,
) -> None:
    time_machine.move_to(verified_user.created_at)
    headers = build_session_headers(sign_in_by_email_link(client, verified_user.email))
    time_machine.shift(timedelta(minutes=minutes))
    refreshed_headers = build_session_headers(client.post("/auth/refresh", headers=headers))

    assert change_password(client, refreshed_headers).status_code == expected_status
