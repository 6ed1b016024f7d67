from datetime import timedelta
from uuid import uuid4

import pytest
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from lastloaf.database import get_current_time
from lastloaf.gateways.payment import (
    PaymentGateway,
    PaymentIntent,
    PaymentProcessorUnavailableError,
    PaymentRequestRejectedError,
    RefundStatus,
)
from tests.sandbox.factories import create_intent, create_processor_refund


@pytest.fixture
def paid_intent(payment_gateway: PaymentGateway, sandbox: SandboxClient) -> PaymentIntent:
    intent = create_intent(payment_gateway, amount_cents=1000)
    sandbox.pay(intent.client_secret)
    return intent


def test_partial_refund_succeeds(
    payment_gateway: PaymentGateway, paid_intent: PaymentIntent
) -> None:
    refund = create_processor_refund(payment_gateway, paid_intent, amount_cents=300)

    assert (refund.status, refund.amount_cents) == (RefundStatus.SUCCEEDED, 300)


def test_refund_is_not_repeated_after_its_key_expires(
    payment_gateway: PaymentGateway, paid_intent: PaymentIntent, time_machine: TimeMachineFixture
) -> None:
    refund = create_processor_refund(payment_gateway, paid_intent)
    time_machine.move_to(get_current_time() + timedelta(hours=25))

    create_processor_refund(payment_gateway, paid_intent, refund_id=refund.refund_id)

    assert list(payment_gateway.list_refunds()) == [refund]


def test_refund_is_not_repeated_after_a_server_error(
    payment_gateway: PaymentGateway, paid_intent: PaymentIntent, sandbox: SandboxClient
) -> None:
    refund_id = uuid4()
    sandbox.set_faults(error_after_rate=1, method="POST", fault_limit=1)
    with pytest.raises(PaymentProcessorUnavailableError):
        create_processor_refund(payment_gateway, paid_intent, refund_id=refund_id)

    refund = create_processor_refund(payment_gateway, paid_intent, refund_id=refund_id)

    assert list(payment_gateway.list_refunds()) == [refund]


def test_second_full_refund_is_rejected(
    payment_gateway: PaymentGateway, paid_intent: PaymentIntent
) -> None:
    create_processor_refund(payment_gateway, paid_intent, amount_cents=1000)

    with pytest.raises(PaymentRequestRejectedError) as error_info:
        create_processor_refund(payment_gateway, paid_intent, amount_cents=1000)

    assert error_info.value.code == "charge_already_refunded"


def test_listing_refunds_filters_by_intent(
    payment_gateway: PaymentGateway, paid_intent: PaymentIntent
) -> None:
    create_processor_refund(payment_gateway, paid_intent)
    other_intent = create_intent(payment_gateway)

    assert list(payment_gateway.list_refunds(payment_intent_id=other_intent.id)) == []
