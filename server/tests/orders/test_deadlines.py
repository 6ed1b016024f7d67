from collections.abc import Callable
from datetime import datetime, timedelta

import pytest
from celery import Task
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from lastloaf.database import db
from lastloaf.gateways.payment import PaymentStatus
from lastloaf.orders import deadlines, tasks
from lastloaf.orders.models import Order
from lastloaf.orders.payment_sync import sync_payment_intent
from lastloaf.payments.models import RefundActor
from tests.listings.factories import create_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import (
    charge_card,
    create_order_in_status,
    create_paid_order,
    create_pending_order,
)
from tests.orders.helpers import get_intent_status, list_processor_refund_amounts

SECOND = timedelta(seconds=1)
FIFTEEN_MINUTES = timedelta(minutes=15)
THIRTY_MINUTES = timedelta(minutes=30)
TWO_HOURS = timedelta(hours=2)


@pytest.fixture
def run_task_at(time_machine: TimeMachineFixture) -> Callable[..., None]:
    def run_task(task: Task, instant: datetime) -> None:
        time_machine.move_to(instant, tick=False)
        task()
        db.session.expire_all()

    return run_task


@pytest.mark.parametrize(
    ("age", "expected_reason"),
    [(FIFTEEN_MINUTES - SECOND, None), (FIFTEEN_MINUTES, "paymentTimeout")],
)
def test_unpaid_order_is_cancelled_after_15_minutes(
    run_task_at: Callable[..., None], age: timedelta, expected_reason: str | None
) -> None:
    order = create_pending_order()

    run_task_at(tasks.cancel_timed_out_orders, order.created_at + age)

    assert order.cancel_reason == expected_reason


def test_timed_out_intent_can_no_longer_be_confirmed(run_task_at: Callable[..., None]) -> None:
    order = create_pending_order()
    run_task_at(tasks.cancel_timed_out_orders, order.created_at + FIFTEEN_MINUTES)

    charge_card(order)

    assert get_intent_status(order) is PaymentStatus.CANCELED


def test_timeout_applies_a_payment_whose_webhook_was_lost(run_task_at: Callable[..., None]) -> None:
    order = create_pending_order()
    charge_card(order)

    run_task_at(tasks.cancel_timed_out_orders, order.created_at + FIFTEEN_MINUTES)

    assert order.status == "paid"


def test_timeout_cancels_an_order_that_has_no_intent(run_task_at: Callable[..., None]) -> None:
    order = create_pending_order()
    order.payment_intent_id = None
    db.session.commit()

    run_task_at(tasks.cancel_timed_out_orders, order.created_at + FIFTEEN_MINUTES)

    assert order.status == "cancelled"


def test_payment_after_the_timeout_stays_cancelled_and_is_refunded(
    run_task_at: Callable[..., None], sandbox: SandboxClient
) -> None:
    order = create_pending_order(create_listing(price_cents=400))
    sandbox.set_faults(error_before_rate=1)
    run_task_at(tasks.cancel_timed_out_orders, order.created_at + FIFTEEN_MINUTES)
    sandbox.set_faults()

    sync_payment_intent(charge_card(order)["id"])

    assert (order.status, list_processor_refund_amounts(order)) == ("cancelled", [400])


@pytest.mark.parametrize(
    ("status", "lead_time", "expected_count"),
    [
        ("paid", THIRTY_MINUTES + SECOND, 0),
        ("paid", THIRTY_MINUTES, 1),
        ("confirmed", THIRTY_MINUTES, 0),
    ],
)
def test_unconfirmed_order_reminds_the_operator(
    run_task_at: Callable[..., None], status: str, lead_time: timedelta, expected_count: int
) -> None:
    order = create_order_in_status(status)

    run_task_at(tasks.send_confirmation_reminders, order.pickup_start - lead_time)

    kinds = list_notification_kinds(order.store.owner)
    assert kinds.count("confirmationReminder") == expected_count


@pytest.mark.parametrize(
    ("status", "lead_time", "expected_count"),
    [("confirmed", SECOND, 0), ("confirmed", timedelta(), 1), ("ready", timedelta(), 0)],
)
def test_confirmed_order_reminds_the_operator_at_pickup_start(
    run_task_at: Callable[..., None], status: str, lead_time: timedelta, expected_count: int
) -> None:
    order = create_order_in_status(status)

    run_task_at(tasks.send_ready_reminders, order.pickup_start - lead_time)

    assert list_notification_kinds(order.store.owner).count("readyReminder") == expected_count


@pytest.mark.parametrize(
    ("task", "status", "kind"),
    [
        (tasks.send_confirmation_reminders, "paid", "confirmationReminder"),
        (tasks.send_ready_reminders, "confirmed", "readyReminder"),
    ],
    ids=["confirmation", "ready"],
)
def test_reminder_is_sent_once(
    run_task_at: Callable[..., None], task: Task, status: str, kind: str
) -> None:
    order = create_order_in_status(status)

    run_task_at(task, order.pickup_start)
    run_task_at(task, order.pickup_start + SECOND)

    assert list_notification_kinds(order.store.owner) == ["newOrder", kind]


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(TWO_HOURS - SECOND, "ready"), (TWO_HOURS, "noShow")]
)
def test_ready_order_becomes_a_no_show_without_a_refund(
    run_task_at: Callable[..., None], delay: timedelta, expected_status: str
) -> None:
    order = create_order_in_status("ready")

    run_task_at(tasks.mark_no_shows, order.pickup_end + delay)

    assert (order.status, order.refunds) == (expected_status, [])


@pytest.mark.parametrize("status", ["paid", "confirmed"])
def test_unfulfilled_order_is_refunded(run_task_at: Callable[..., None], status: str) -> None:
    order = create_order_in_status(status, create_listing(price_cents=400))

    run_task_at(tasks.refund_unfulfilled_orders, order.pickup_end + TWO_HOURS)

    assert (order.status, list_processor_refund_amounts(order)) == ("refunded", [400])


@pytest.mark.parametrize(("status", "delay"), [("paid", TWO_HOURS - SECOND), ("ready", TWO_HOURS)])
def test_order_that_is_not_unfulfilled_is_not_refunded(
    run_task_at: Callable[..., None], status: str, delay: timedelta
) -> None:
    order = create_order_in_status(status)

    run_task_at(tasks.refund_unfulfilled_orders, order.pickup_end + delay)

    assert order.status == status


def test_failing_order_does_not_block_the_others(
    run_task_at: Callable[..., None], monkeypatch: pytest.MonkeyPatch
) -> None:
    failing_order, other_order = create_paid_order(), create_paid_order()
    refund_and_notify = deadlines.refund_and_notify

    def refund_or_fail(order: Order, actor: RefundActor) -> None:
        if order.id == failing_order.id:
            raise RuntimeError("injected failure")
        refund_and_notify(order, actor)

    monkeypatch.setattr(deadlines, "refund_and_notify", refund_or_fail)

    run_task_at(tasks.refund_unfulfilled_orders, other_order.pickup_end + TWO_HOURS)

    assert (failing_order.status, other_order.status) == ("paid", "refunded")


def test_slow_run_leaves_the_remaining_orders_to_the_next(
    run_task_at: Callable[..., None],
    monkeypatch: pytest.MonkeyPatch,
    time_machine: TimeMachineFixture,
) -> None:
    orders = [create_pending_order(), create_pending_order()]
    monkeypatch.setattr(
        deadlines, "sync_payment", lambda order: time_machine.shift(deadlines.MAX_RUN_DURATION)
    )

    run_task_at(tasks.cancel_timed_out_orders, orders[1].created_at + FIFTEEN_MINUTES)

    assert sorted(order.status for order in orders) == ["cancelled", "pendingPayment"]
