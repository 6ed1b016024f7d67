"""Order deadlines. Each is a query for the orders that are due, and what happens to them."""

import logging
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import InstrumentedAttribute

from lastloaf.database import db, get_current_time
from lastloaf.gateways.payment import PaymentGatewayError
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.cancellation import cancel_unpaid_order
from lastloaf.orders.locks import lock_order
from lastloaf.orders.messages import notify_operator
from lastloaf.orders.models import CancelReason, Order, OrderStatus
from lastloaf.orders.payment_sync import sync_payment
from lastloaf.orders.queries import get_order
from lastloaf.orders.refunds import refund_and_notify
from lastloaf.orders.transitions import OrderAction, apply_transition
from lastloaf.payments.models import RefundActor

logger = logging.getLogger(__name__)

MAX_PAYMENT_DURATION = timedelta(minutes=15)
CONFIRMATION_REMINDER_LEAD_TIME = timedelta(minutes=30)
PICKUP_GRACE_PERIOD = timedelta(hours=2)
# While the processor is slow, unbounded runs would pile up and occupy every worker thread.
MAX_RUN_DURATION = timedelta(seconds=30)
# About as many as fit in that time.
MAX_RUN_ORDER_COUNT = 3000


@dataclass(frozen=True)
class Deadline:
    name: str
    time_column: InstrumentedAttribute[datetime]
    build_condition: Callable[[datetime], ColumnElement[bool]]
    # Runs with the order locked, and must make the condition false.
    apply: Callable[[Order], None]
    # Runs before the lock is taken, so it may call the processor.
    prepare: Callable[[Order], None] | None = None


def find_due_order_ids(
    deadline: Deadline, now: datetime, *conditions: ColumnElement[bool], limit: int | None = None
) -> Sequence[UUID]:
    statement = select(Order.id).where(deadline.build_condition(now), *conditions)
    # PostgreSQL expects most open orders to be due. Without ORDER BY and LIMIT it reads them all.
    return db.session.scalars(statement.order_by(deadline.time_column).limit(limit)).all()


def enforce_deadline(deadline: Deadline) -> None:
    """Apply `deadline` to each due order in its own transaction.

    Runs may overlap. Orders that a run does not reach in MAX_RUN_DURATION are left to the next.
    """
    now = get_current_time()
    for order_id in find_due_order_ids(deadline, now, limit=MAX_RUN_ORDER_COUNT):
        try:
            enforce_for_order(deadline, get_order(order_id), now)
        except Exception:
            # One failing order must not block the rest. It stays due, and the audit reports it.
            db.session.rollback()
            logger.exception("could not apply %s to order %s", deadline.name, order_id)
        if get_current_time() - now >= MAX_RUN_DURATION:
            break


def enforce_for_order(deadline: Deadline, order: Order, now: datetime) -> None:
    if deadline.prepare:
        deadline.prepare(order)
    lock_order(order)
    if find_due_order_ids(deadline, now, Order.id == order.id):
        deadline.apply(order)
    db.session.commit()


def recover_unreported_payment(order: Order) -> None:
    try:
        sync_payment(order)
    except PaymentGatewayError as error:
        # Cancelling is still safe: the intent's cancellation is retried, and finds any charge.
        logger.warning("could not sync order %s before its timeout: %s", order.id, error)


def send_confirmation_reminder(order: Order) -> None:
    order.confirmation_reminder_sent_at = get_current_time()
    notify_operator(order, NotificationKind.CONFIRMATION_REMINDER)


def send_ready_reminder(order: Order) -> None:
    order.ready_reminder_sent_at = get_current_time()
    notify_operator(order, NotificationKind.READY_REMINDER)


def refund_unfulfilled_order(order: Order) -> None:
    apply_transition(order, OrderAction.REFUND_UNFULFILLED)
    refund_and_notify(order, RefundActor.SYSTEM)


PAYMENT_TIMEOUT = Deadline(
    name="payment timeout",
    time_column=Order.created_at,
    build_condition=lambda now: and_(
        Order.status == OrderStatus.PENDING_PAYMENT, Order.created_at <= now - MAX_PAYMENT_DURATION
    ),
    prepare=recover_unreported_payment,
    apply=lambda order: cancel_unpaid_order(order, CancelReason.PAYMENT_TIMEOUT),
)

CONFIRMATION_REMINDER = Deadline(
    name="confirmation reminder",
    time_column=Order.pickup_start,
    build_condition=lambda now: and_(
        Order.status == OrderStatus.PAID,
        Order.confirmation_reminder_sent_at.is_(None),
        Order.pickup_start <= now + CONFIRMATION_REMINDER_LEAD_TIME,
    ),
    apply=send_confirmation_reminder,
)

READY_REMINDER = Deadline(
    name="ready reminder",
    time_column=Order.pickup_start,
    build_condition=lambda now: and_(
        Order.status == OrderStatus.CONFIRMED,
        Order.ready_reminder_sent_at.is_(None),
        Order.pickup_start <= now,
    ),
    apply=send_ready_reminder,
)

NO_SHOW = Deadline(
    name="no-show",
    time_column=Order.pickup_end,
    build_condition=lambda now: and_(
        Order.status == OrderStatus.READY, Order.pickup_end <= now - PICKUP_GRACE_PERIOD
    ),
    apply=lambda order: apply_transition(order, OrderAction.MARK_NO_SHOW),
)

UNFULFILLED_REFUND = Deadline(
    name="unfulfilled refund",
    time_column=Order.pickup_end,
    build_condition=lambda now: and_(
        Order.status.in_([OrderStatus.PAID, OrderStatus.CONFIRMED]),
        Order.pickup_end <= now - PICKUP_GRACE_PERIOD,
    ),
    apply=refund_unfulfilled_order,
)

DEADLINES = (PAYMENT_TIMEOUT, CONFIRMATION_REMINDER, READY_REMINDER, NO_SHOW, UNFULFILLED_REFUND)
