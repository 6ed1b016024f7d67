from pathlib import Path

import pytest
from flask import Flask
from werkzeug.test import TestResponse

from dev.sandbox import cards
from dev.sandbox.app import create_sandbox_app
from dev.sandbox.client import SandboxClient
from dev.sandbox.keys import PUBLISHABLE_KEY, SECRET_KEY
from lastloaf.gateways.payment import PaymentGateway
from tests.sandbox.factories import create_intent

HEADERS = {"Authorization": f"Bearer {SECRET_KEY}"}
PUBLISHABLE_HEADERS = {"Authorization": f"Bearer {PUBLISHABLE_KEY}"}
INTENT_PARAMETERS = {
    "amount": 500,
    "currency": "usd",
    "allowed_payment_method_types[0]": "card",
    "transfer_data[destination]": cards.READY_ACCOUNT_ID,
}


def post_intent(app: Flask, headers: dict[str, str] = HEADERS, **parameters: int) -> TestResponse:
    data = INTENT_PARAMETERS | parameters
    return app.test_client().post("/v1/payment_intents", data=data, headers=headers)


def test_unknown_parameter_is_refused(sandbox_app: Flask) -> None:
    assert post_intent(sandbox_app, amuont=500).json["error"]["code"] == "parameter_unknown"


def test_publishable_key_cannot_create_an_intent(sandbox_app: Flask) -> None:
    assert post_intent(sandbox_app, PUBLISHABLE_HEADERS).status_code == 401


def test_publishable_key_cannot_read_an_intent_without_its_secret(sandbox_app: Flask) -> None:
    path = f"/v1/payment_intents/{post_intent(sandbox_app).json['id']}"

    assert sandbox_app.test_client().get(path, headers=PUBLISHABLE_HEADERS).status_code == 400


def test_idempotency_key_refuses_changed_parameters(sandbox_app: Flask) -> None:
    headers = HEADERS | {"Idempotency-Key": "key"}
    post_intent(sandbox_app, headers)

    response = post_intent(sandbox_app, headers, amount=600)

    assert response.json["error"]["type"] == "idempotency_error"


def test_intent_survives_a_restart(tmp_path: Path) -> None:
    database_path = str(tmp_path / "sandbox.sqlite3")
    intent = post_intent(create_sandbox_app(database_path)).json

    client = create_sandbox_app(database_path).test_client()

    assert client.get(f"/v1/payment_intents/{intent['id']}", headers=HEADERS).json == intent


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("http://localhost:8080", "http://localhost:8080"), ("https://example.com", None)],
)
def test_cors_allows_only_the_configured_origin(origin: str, expected_header: str | None) -> None:
    client = create_sandbox_app(":memory:", allowed_origins=["http://localhost:8080"]).test_client()
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = client.options("/v1/payment_intents/pi_1/confirm", headers=headers)

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


@pytest.mark.parametrize(
    ("card", "expected_code", "expected_decline_code"),
    [
        (cards.DECLINED_CARD, "card_declined", "generic_decline"),
        (cards.INSUFFICIENT_FUNDS_CARD, "card_declined", "insufficient_funds"),
        (cards.EXPIRED_CARD, "expired_card", None),
        (cards.INCORRECT_CVC_CARD, "incorrect_cvc", None),
        ("4111111111111111", "card_declined", "test_mode_live_card"),
    ],
)
def test_decline_names_its_cause(
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    card: str,
    expected_code: str,
    expected_decline_code: str | None,
) -> None:
    response = sandbox.confirm_payment(create_intent(payment_gateway).client_secret, card)

    error = response.json()["error"]
    assert response.status_code == 402
    assert (error["code"], error["decline_code"]) == (expected_code, expected_decline_code)


def test_declined_intent_stays_confirmable(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)
    sandbox.pay(intent.client_secret, cards.DECLINED_CARD)

    assert sandbox.pay(intent.client_secret)["status"] == "succeeded"


@pytest.mark.parametrize(
    ("card", "is_approved", "expected_status"),
    [
        (cards.THREE_D_SECURE_CARD, True, "succeeded"),
        (cards.THREE_D_SECURE_CARD, False, "declined"),
        (cards.THREE_D_SECURE_DECLINED_CARD, True, "declined"),
    ],
)
def test_authentication_decides_the_payment(
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    card: str,
    is_approved: bool,
    expected_status: str,
) -> None:
    intent = create_intent(payment_gateway)

    sandbox.complete_authentication(
        sandbox.pay(intent.client_secret, card), is_approved=is_approved
    )

    assert payment_gateway.get_payment_intent(intent.id).status == expected_status


def test_authentication_cannot_revive_a_canceled_intent(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)
    pending_intent = sandbox.pay(intent.client_secret, cards.THREE_D_SECURE_CARD)
    payment_gateway.cancel_payment_intent(intent.id)

    sandbox.complete_authentication(pending_intent)

    assert payment_gateway.get_payment_intent(intent.id).status == "canceled"


def test_authentication_page_shows_the_amount(
    payment_gateway: PaymentGateway, sandbox: SandboxClient, sandbox_app: Flask
) -> None:
    intent = create_intent(payment_gateway, amount_cents=1250)
    next_action = sandbox.pay(intent.client_secret, cards.THREE_D_SECURE_CARD)["next_action"]

    assert "$12.50" in sandbox_app.test_client().get(next_action["redirect_to_url"]["url"]).text
