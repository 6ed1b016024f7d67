from datetime import timedelta

from sqlalchemy import select
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from lastloaf.database import db, get_current_time
from lastloaf.gateways.payment import PaymentGateway, PaymentIntent, PaymentStatus
from lastloaf.payments.models import IntentCancellation
from lastloaf.payments.outbox import add_intent_cancellation
from lastloaf.payments.signals import payment_intent_succeeded
from lastloaf.payments.tasks import resend_intent_cancellations
from tests.sandbox.factories import create_intent


def cancel_intent(intent: PaymentIntent) -> None:
    add_intent_cancellation(intent.id)
    db.session.commit()


def test_intent_is_canceled_after_commit(payment_gateway: PaymentGateway) -> None:
    intent = create_intent(payment_gateway)

    cancel_intent(intent)

    assert payment_gateway.get_payment_intent(intent.id).status is PaymentStatus.CANCELED


def test_finished_cancellation_leaves_no_row(payment_gateway: PaymentGateway) -> None:
    cancel_intent(create_intent(payment_gateway))

    assert db.session.scalars(select(IntentCancellation)).all() == []


def test_cancellation_is_resent_after_an_outage(
    payment_gateway: PaymentGateway, sandbox: SandboxClient, time_machine: TimeMachineFixture
) -> None:
    intent = create_intent(payment_gateway)
    sandbox.set_faults(error_before_rate=1)
    cancel_intent(intent)
    sandbox.set_faults()

    time_machine.move_to(get_current_time() + timedelta(seconds=10))
    resend_intent_cancellations()

    assert payment_gateway.get_payment_intent(intent.id).status is PaymentStatus.CANCELED


def test_payment_before_the_cancellation_is_signaled(
    payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)
    sandbox.pay(intent.client_secret)
    intent_ids = []

    with payment_intent_succeeded.connected_to(lambda intent_id: intent_ids.append(intent_id)):
        cancel_intent(intent)

    assert intent_ids == [intent.id]
