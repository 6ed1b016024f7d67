"""Checks of the database on its own: stock against orders, and work that is overdue."""

from collections.abc import Iterator
from datetime import datetime

from sqlalchemy import and_, case, func, or_, select

from lastloaf.database import db
from lastloaf.follows.models import OfferAlert
from lastloaf.gateways.payment import RefundStatus
from lastloaf.listings.models import Listing
from lastloaf.notifications.models import Notification
from lastloaf.orders.deadlines import DEADLINES, find_due_order_ids
from lastloaf.orders.models import Order, OrderItem, OrderStatus
from lastloaf.payments.models import IntentCancellation, Refund


def audit_stock() -> Iterator[str]:
    # A cancellation restores the units that were not reported missing; nothing else restores any.
    taken_quantity = case(
        (Order.status == OrderStatus.CANCELLED, OrderItem.refunded_quantity),
        else_=OrderItem.quantity,
    )
    taken = (
        select(OrderItem.listing_id, func.sum(taken_quantity).label("quantity"))
        .join(OrderItem.order)
        .where(Order.paid_at.is_not(None))
        .group_by(OrderItem.listing_id)
        .subquery()
    )
    expected_quantity = Listing.quantity_total - func.coalesce(taken.c.quantity, 0)
    rows = db.session.execute(
        select(Listing.id, Listing.quantity_left, expected_quantity)
        .outerjoin(taken, taken.c.listing_id == Listing.id)
        .where(Listing.quantity_left != expected_quantity)
    )
    for listing_id, quantity_left, expected in rows:
        yield f"listing {listing_id} has quantity_left {quantity_left}; its orders leave {expected}"


def audit_deadlines(cutoff: datetime) -> Iterator[str]:
    """Report the orders that were already due at `cutoff`."""
    for deadline in DEADLINES:
        for order_id in find_due_order_ids(deadline, cutoff, Order.updated_at <= cutoff):
            yield f"order {order_id} is overdue for its {deadline.name}"


def audit_outbox(cutoff: datetime) -> Iterator[str]:
    """Report the undelivered rows that were written before `cutoff`."""
    # A refund that the processor has accepted may stay pending for days, and is only polled.
    is_refund_stalled = and_(
        Refund.status == RefundStatus.PENDING,
        or_(Refund.processor_refund_id.is_(None), Refund.next_attempt_at <= cutoff),
    )
    for model, conditions in (
        (Notification, []),
        (OfferAlert, []),
        (IntentCancellation, []),
        (Refund, [is_refund_stalled]),
    ):
        rows = db.session.execute(
            select(model.id, model.attempt_count).where(
                model.next_attempt_at.is_not(None), model.created_at <= cutoff, *conditions
            )
        )
        for row_id, attempt_count in rows:
            yield f"{model.__tablename__} row {row_id} is overdue after {attempt_count} attempts"
