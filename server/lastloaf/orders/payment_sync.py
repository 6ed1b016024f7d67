"""Applying the processor's state of a payment to its order.

The webhook, the app, a checkout replay and the payment timeout all end in `sync_payment`, which
is safe to run any number of times, concurrently and in any order.
"""

from sqlalchemy import select

from lastloaf.database import db, get_current_time
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import PaymentIntent, PaymentStatus
from lastloaf.listings.stock import decrement_stock
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.allergens import refresh_order_allergens
from lastloaf.orders.cancellation import cancel_unpaid_order
from lastloaf.orders.locks import lock_order
from lastloaf.orders.messages import announce_order, notify_buyer, notify_operator, send_receipt
from lastloaf.orders.models import CancelReason, Order, OrderStatus
from lastloaf.orders.pickup_codes import generate_pickup_code
from lastloaf.orders.refunds import refund_order
from lastloaf.orders.transitions import OrderAction, apply_transition
from lastloaf.payments.models import RefundActor
from lastloaf.transactions import end_read_transaction


def sync_payment_intent(payment_intent_id: str) -> None:
    """Sync the order that has `payment_intent_id`, if any."""
    order = db.session.scalar(select(Order).where(Order.payment_intent_id == payment_intent_id))
    if order:
        sync_payment(order)


def sync_payment(order: Order) -> PaymentIntent | None:
    """Retrieve the order's intent, apply its state and commit.

    Return None, with no processor call, if the order has no intent or its charge is recorded.
    """
    end_read_transaction()
    if order.payment_intent_id is None or order.charged_at:
        return None
    intent = get_gateways().payment.get_payment_intent(order.payment_intent_id)
    if intent.status is not PaymentStatus.PENDING:
        lock_order(order)
        apply_payment_result(order, intent.status)
        db.session.commit()
    return intent


def apply_payment_result(order: Order, payment_status: PaymentStatus) -> None:
    if order.charged_at:
        return
    if payment_status is PaymentStatus.SUCCEEDED:
        record_charge(order)
    elif order.status is OrderStatus.PENDING_PAYMENT:
        cancel_unpaid_order(order, CancelReason.PAYMENT_FAILED)


def record_charge(order: Order) -> None:
    if order.status is not OrderStatus.PENDING_PAYMENT:
        refund_late_payment(order)
    elif decrement_stock(order.listing_quantities):
        mark_order_paid(order)
    else:
        refund_sold_out_order(order)


def mark_order_paid(order: Order) -> None:
    now = get_current_time()
    apply_transition(
        order,
        OrderAction.PAY,
        charged_at=now,
        paid_at=now,
        pickup_code=generate_pickup_code(order.store_id),
    )
    notify_operator(order, NotificationKind.NEW_ORDER)
    send_receipt(order)
    refresh_order_allergens(order)


def refund_sold_out_order(order: Order) -> None:
    order.charged_at = get_current_time()
    apply_transition(order, OrderAction.CANCEL_UNPAID, cancel_reason=CancelReason.SOLD_OUT)
    refund_order(order, RefundActor.SYSTEM)
    notify_buyer(order, NotificationKind.CANCELLED)


def refund_late_payment(order: Order) -> None:
    order.charged_at = get_current_time()
    refund_order(order, RefundActor.SYSTEM)
    notify_buyer(order, NotificationKind.REFUNDED, amount_cents=order.total_cents)
    announce_order(order)
