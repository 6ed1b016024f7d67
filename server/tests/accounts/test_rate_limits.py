from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.accounts.models import Role
from lastloaf.extensions import limiter
from tests.accounts.factories import build_auth_headers, create_user


@pytest.fixture(autouse=True)
def enable_limiter(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(limiter, "enabled", True)


def generate_email() -> str:
    return f"{uuid4().hex}@example.com"


def generate_client_environ() -> dict[str, str]:
    return {"REMOTE_ADDR": f"2001:db8::{uuid4().hex[:4]}:{uuid4().hex[:4]}"}


def post_email(client: FlaskClient, path: str, email: str, environ: dict[str, str]) -> TestResponse:
    return client.post(path, json={"email": email}, environ_base=environ)


def count_accepted(responses: list[TestResponse]) -> int:
    return sum(response.status_code != 429 for response in responses)


@pytest.mark.parametrize(
    ("path", "limit"), [("/auth/login", 10), ("/auth/register", 5), ("/auth/email-link", 3)]
)
def test_one_email_is_limited_across_addresses_and_spellings(
    client: FlaskClient, path: str, limit: int
) -> None:
    email = generate_email()
    spellings = [email] * limit + [f" {email.upper()}"]

    responses = [post_email(client, path, text, generate_client_environ()) for text in spellings]

    assert count_accepted(responses) == limit


@pytest.mark.parametrize(("path", "limit"), [("/auth/login", 60), ("/auth/register", 20)])
def test_one_address_is_limited_across_emails(client: FlaskClient, path: str, limit: int) -> None:
    environ = generate_client_environ()

    responses = [post_email(client, path, generate_email(), environ) for _ in range(limit + 1)]

    assert count_accepted(responses) == limit


def test_signed_in_limit_is_per_account(client: FlaskClient) -> None:
    environ = generate_client_environ()
    users = [create_user()] * 6 + [create_user()]

    responses = [
        client.get("/me/export", headers=build_auth_headers(user), environ_base=environ)
        for user in users
    ]

    assert [response.status_code for response in responses] == [200] * 5 + [429, 200]


@pytest.mark.parametrize(
    ("path", "limit"),
    [("/orders", 20), ("/photos", 60), (f"/stores/{uuid4()}/verify-pickup", 60)],
    ids=["order", "upload", "verification"],
)
def test_costly_action_is_limited_before_its_body_is_validated(
    client: FlaskClient, path: str, limit: int
) -> None:
    headers = build_auth_headers(create_user(roles=[Role.OPERATOR]))

    responses = [
        client.post(path, headers=headers, environ_base=generate_client_environ())
        for _ in range(limit + 1)
    ]

    assert count_accepted(responses) == limit


def test_oversized_body_does_not_reset_the_counters(client: FlaskClient) -> None:
    email, environ = generate_email(), generate_client_environ()
    texts = [email] * 3 + ["a" * 70_000, email]

    responses = [post_email(client, "/auth/email-link", text, environ) for text in texts]

    assert [response.status_code for response in responses] == [202, 202, 202, 413, 429]


def test_refusal_names_the_limit(client: FlaskClient) -> None:
    request = ("/auth/email-link", generate_email(), generate_client_environ())

    responses = [post_email(client, *request) for _ in range(4)]

    assert responses[-1].json == {"code": "rateLimited", "message": "3 per 1 minute"}
