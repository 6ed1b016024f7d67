"""Cancelling an order before the store has confirmed it."""

from lastloaf.database import db
from lastloaf.listings.stock import restore_stock
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.locks import lock_order
from lastloaf.orders.messages import notify_operator
from lastloaf.orders.models import CancelReason, Order, OrderStatus
from lastloaf.orders.refunds import refund_order
from lastloaf.orders.transitions import OrderAction, apply_transition
from lastloaf.payments.models import RefundActor
from lastloaf.payments.outbox import add_intent_cancellation


def cancel_order(order: Order) -> Order:
    """Cancel `order` for its buyer, and commit."""
    lock_order(order)
    if order.status is OrderStatus.PENDING_PAYMENT:
        cancel_unpaid_order(order, CancelReason.BUYER)
    else:
        cancel_paid_order(order)
    db.session.commit()
    return order


def cancel_unpaid_order(order: Order, reason: CancelReason) -> None:
    """Cancel the locked `order` and its intent. A payment that wins that race is refunded."""
    apply_transition(order, OrderAction.CANCEL_UNPAID, cancel_reason=reason)
    if order.payment_intent_id:
        add_intent_cancellation(order.payment_intent_id)


def cancel_paid_order(order: Order) -> None:
    apply_transition(order, OrderAction.CANCEL_PAID, cancel_reason=CancelReason.BUYER)
    refund_order(order, RefundActor.BUYER)
    notify_operator(order, NotificationKind.CANCELLED)
    # Units reported missing are not on the shelf, so they do not go back on sale.
    restore_stock(
        {
            item.listing_id: item.remaining_quantity
            for item in order.items
            if item.remaining_quantity
        }
    )
