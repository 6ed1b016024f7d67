from datetime import timedelta
from uuid import uuid4

import pytest
from time_machine import TimeMachineFixture

from dev.sandbox import cards
from dev.sandbox.client import SandboxClient
from lastloaf.database import get_current_time
from lastloaf.gateways.payment import (
    PaymentGateway,
    PaymentProcessorUnavailableError,
    PaymentRequestRejectedError,
    PaymentStatus,
)
from tests.sandbox.factories import create_intent


@pytest.mark.parametrize(
    ("card", "expected_status"),
    [
        (cards.SUCCESSFUL_CARD, PaymentStatus.SUCCEEDED),
        (cards.DECLINED_CARD, PaymentStatus.DECLINED),
        (cards.THREE_D_SECURE_CARD, PaymentStatus.PENDING),
    ],
)
def test_intent_status_follows_the_card(
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    card: str,
    expected_status: PaymentStatus,
) -> None:
    intent = create_intent(payment_gateway)

    sandbox.pay(intent.client_secret, card)

    assert payment_gateway.get_payment_intent(intent.id).status is expected_status


def test_new_intent_is_not_a_decline(payment_gateway: PaymentGateway) -> None:
    assert create_intent(payment_gateway).status is PaymentStatus.PENDING


def test_intent_repr_omits_the_client_secret(payment_gateway: PaymentGateway) -> None:
    intent = create_intent(payment_gateway)

    assert intent.client_secret not in repr(intent)


def test_repeated_creation_returns_the_same_intent(payment_gateway: PaymentGateway) -> None:
    order_id = uuid4()

    intent = create_intent(payment_gateway, order_id=order_id)

    assert create_intent(payment_gateway, order_id=order_id) == intent


def test_creation_recovers_from_a_replayed_server_error(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    order_id = uuid4()
    sandbox.set_faults(error_after_rate=1, fault_limit=1)
    with pytest.raises(PaymentProcessorUnavailableError):
        create_intent(payment_gateway, order_id=order_id)

    assert create_intent(payment_gateway, order_id=order_id).order_id == order_id


@pytest.mark.parametrize(
    ("currency", "expected_amount"),
    [("USD", 1000), ("CLP", 1000), ("KWD", 1000), ("ISK", 100_000), ("UGX", 100_000)],
)
def test_amount_is_sent_in_the_processors_unit(
    payment_gateway: PaymentGateway, sandbox: SandboxClient, currency: str, expected_amount: int
) -> None:
    intent = create_intent(payment_gateway, amount_cents=1000, currency=currency)

    assert sandbox.pay(intent.client_secret)["amount"] == expected_amount


def test_amount_is_read_back_in_minor_units(payment_gateway: PaymentGateway) -> None:
    assert create_intent(payment_gateway, amount_cents=1000, currency="ISK").amount_cents == 1000


@pytest.mark.parametrize(
    ("country_code", "expected_account_id"), [("US", None), ("DE", cards.READY_ACCOUNT_ID)]
)
def test_only_a_foreign_store_is_the_merchant(
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    country_code: str,
    expected_account_id: str | None,
) -> None:
    intent = create_intent(payment_gateway, store_country_code=country_code)

    assert sandbox.pay(intent.client_secret)["on_behalf_of"] == expected_account_id


def test_amount_below_the_minimum_is_rejected(payment_gateway: PaymentGateway) -> None:
    with pytest.raises(PaymentRequestRejectedError) as error_info:
        create_intent(payment_gateway, amount_cents=49, fee_cents=0)

    assert error_info.value.code == "amount_too_small"


def test_canceled_intent_cannot_be_paid(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)

    payment_gateway.cancel_payment_intent(intent.id)

    assert sandbox.pay(intent.client_secret)["status"] == "canceled"


def test_canceling_twice_is_not_an_error(payment_gateway: PaymentGateway) -> None:
    intent = create_intent(payment_gateway)
    payment_gateway.cancel_payment_intent(intent.id)

    assert payment_gateway.cancel_payment_intent(intent.id).status is PaymentStatus.CANCELED


def test_canceling_a_paid_intent_reports_the_payment(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)
    sandbox.pay(intent.client_secret)

    assert payment_gateway.cancel_payment_intent(intent.id).status is PaymentStatus.SUCCEEDED


def test_listing_intents_reads_every_page(
    payment_gateway: PaymentGateway, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("lastloaf.gateways.payment_stripe_http.PAGE_SIZE", 2)
    intents = [create_intent(payment_gateway) for _ in range(5)]

    assert list(payment_gateway.list_payment_intents()) == intents[::-1]


def test_listing_intents_filters_by_creation_time(
    payment_gateway: PaymentGateway, time_machine: TimeMachineFixture
) -> None:
    create_intent(payment_gateway)
    start_time = get_current_time() + timedelta(hours=1)
    time_machine.move_to(start_time)
    intent = create_intent(payment_gateway)

    assert list(payment_gateway.list_payment_intents(created_since=start_time)) == [intent]
