from collections.abc import Callable
from datetime import timedelta

import pytest
from time_machine import TimeMachineFixture

from dev.sandbox.cards import FAILING_REFUND_CARD, PENDING_REFUND_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.database import db, get_current_time
from lastloaf.gateways.payment import PaymentGateway, RefundStatus
from lastloaf.payments.models import Refund
from lastloaf.payments.refund_delivery import record_refund_status
from lastloaf.payments.signals import refund_status_changed
from lastloaf.payments.tasks import resend_refunds, send_refund
from tests.orders.factories import create_charged_order
from tests.payments.factories import add_order_refund, create_refund


@pytest.fixture
def resend_after(time_machine: TimeMachineFixture) -> Callable[..., None]:
    def run_beat_task(**duration: int) -> None:
        time_machine.move_to(get_current_time() + timedelta(**duration))
        resend_refunds()
        db.session.expire_all()

    return run_beat_task


@pytest.fixture
def unqueued_refund(monkeypatch: pytest.MonkeyPatch) -> Refund:
    """A committed refund whose task message was lost."""
    with monkeypatch.context() as patch:
        patch.setattr(send_refund, "delay", lambda refund_id: None)
        return create_refund(create_charged_order())


def list_refunded_amounts(payment_gateway: PaymentGateway) -> list[int]:
    return [refund.amount_cents for refund in payment_gateway.list_refunds()]


def test_refund_is_sent_after_commit(payment_gateway: PaymentGateway) -> None:
    refund = create_refund(create_charged_order(), amount_cents=150)

    assert refund.status is RefundStatus.SUCCEEDED
    assert list_refunded_amounts(payment_gateway) == [150]


def test_rolled_back_refund_is_not_sent(payment_gateway: PaymentGateway) -> None:
    add_order_refund(create_charged_order())

    db.session.rollback()
    db.session.commit()

    assert list_refunded_amounts(payment_gateway) == []


def test_refund_with_a_lost_task_message_is_resent(
    unqueued_refund: Refund, resend_after: Callable[..., None]
) -> None:
    resend_after(seconds=10)

    assert unqueued_refund.status is RefundStatus.SUCCEEDED


def test_refund_leased_by_a_killed_worker_is_resent(
    unqueued_refund: Refund, resend_after: Callable[..., None]
) -> None:
    Refund.acquire_lease(unqueued_refund.id)

    resend_after(minutes=3)

    assert unqueued_refund.status is RefundStatus.SUCCEEDED


@pytest.mark.parametrize("fault_name", ["error_before_rate", "error_after_rate"])
def test_refund_is_made_once_after_an_outage(
    sandbox: SandboxClient,
    payment_gateway: PaymentGateway,
    resend_after: Callable[..., None],
    fault_name: str,
) -> None:
    order = create_charged_order()
    sandbox.set_faults(method="POST", **{fault_name: 1})
    refund = create_refund(order, amount_cents=100)
    assert refund.status is RefundStatus.PENDING

    sandbox.set_faults()
    resend_after(seconds=10)

    assert refund.status is RefundStatus.SUCCEEDED
    assert list_refunded_amounts(payment_gateway) == [100]


def test_retry_delay_grows(
    sandbox: SandboxClient, resend_after: Callable[..., None], time_machine: TimeMachineFixture
) -> None:
    time_machine.move_to(get_current_time(), tick=False)
    order = create_charged_order()
    sandbox.set_faults(error_before_rate=1)
    refund = create_refund(order)

    resend_after(minutes=1)

    assert refund.next_attempt_at == get_current_time() + timedelta(seconds=10)


def test_rejected_refund_fails() -> None:
    order = create_charged_order()

    assert create_refund(order, order.total_cents + 1).status is RefundStatus.FAILED


@pytest.mark.parametrize(
    ("card", "initial_status", "final_status"),
    [
        (PENDING_REFUND_CARD, RefundStatus.PENDING, RefundStatus.SUCCEEDED),
        (FAILING_REFUND_CARD, RefundStatus.SUCCEEDED, RefundStatus.FAILED),
    ],
)
def test_status_change_is_found_without_a_webhook(
    sandbox: SandboxClient,
    resend_after: Callable[..., None],
    card: str,
    initial_status: RefundStatus,
    final_status: RefundStatus,
) -> None:
    refund = create_refund(create_charged_order(card=card))
    assert refund.status is initial_status

    sandbox.settle_refunds()
    resend_after(minutes=2)

    assert refund.status is final_status


def test_polling_ends_when_a_refund_can_no_longer_fail(resend_after: Callable[..., None]) -> None:
    refund = create_refund(create_charged_order())

    resend_after(days=31)

    assert refund.next_attempt_at is None


def test_stale_response_does_not_undo_a_failure(unqueued_refund: Refund) -> None:
    record_refund_status(unqueued_refund.id, RefundStatus.FAILED, "re_1")

    record_refund_status(unqueued_refund.id, RefundStatus.SUCCEEDED, "re_1")

    assert unqueued_refund.status is RefundStatus.FAILED


def test_status_change_is_signaled_once(
    unqueued_refund: Refund, resend_after: Callable[..., None]
) -> None:
    order_ids = []

    with refund_status_changed.connected_to(lambda order_id: order_ids.append(order_id)):
        resend_after(minutes=2)
        resend_after(minutes=10)

    assert order_ids == [unqueued_refund.order_id]
