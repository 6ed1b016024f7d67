"""Refunding a whole order or some of its units."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from lastloaf.database import db, get_current_time
from lastloaf.errors import ConflictError, InvalidFieldError
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.locks import lock_order
from lastloaf.orders.messages import announce_order, notify_buyer, notify_operator
from lastloaf.orders.models import Order, OrderItem
from lastloaf.orders.queries import get_order
from lastloaf.orders.transitions import OrderAction, apply_transition, check_transition
from lastloaf.payments.models import RefundActor
from lastloaf.payments.outbox import add_refund

MISSING_ITEM_ACTIONS = {
    RefundActor.OPERATOR: OrderAction.REFUND_BY_OPERATOR,
    RefundActor.SUPPORT: OrderAction.REFUND_BY_SUPPORT,
}


@dataclass(frozen=True)
class MissingItem:
    item_id: UUID
    quantity: int
    # The line's refunded quantity as the caller last saw it, so a repeat cannot refund twice.
    refunded_quantity: int


def refund_order(
    order: Order, actor: RefundActor, reason: str | None = None, amount_cents: int | None = None
) -> int:
    """Refund `amount_cents` of the locked `order`, by default all that is left; return it."""
    if amount_cents is None:
        amount_cents = order.refundable_cents
    add_refund(
        order_id=order.id,
        payment_intent_id=str(order.payment_intent_id),
        amount_cents=amount_cents,
        currency=order.currency,
        actor=actor,
        reason=reason,
    )
    order.updated_at = get_current_time()
    db.session.expire(order, ["refunds"])
    return amount_cents


def refund_and_notify(
    order: Order, actor: RefundActor, reason: str | None = None, amount_cents: int | None = None
) -> None:
    """Refund as `refund_order` does, and notify the participants who did not make the refund."""
    refunded_cents = refund_order(order, actor, reason, amount_cents)
    notify_buyer(order, NotificationKind.REFUNDED, amount_cents=refunded_cents)
    if order.paid_at and actor is not RefundActor.OPERATOR:
        notify_operator(order, NotificationKind.REFUNDED, amount_cents=refunded_cents)


def refund_by_support(order: Order, reason: str) -> Order:
    """Refund all that is left of `order`, and commit."""
    lock_order(order)
    apply_transition(order, OrderAction.REFUND_BY_SUPPORT)
    refund_and_notify(order, RefundActor.SUPPORT, reason)
    db.session.commit()
    return order


def resend_failed_refunds(order: Order) -> Order:
    """Refund what the failed refunds of `order` left owing, and commit. The status stays."""
    lock_order(order)
    if not order.owed_cents:
        raise ConflictError(f"order {order.id} has no failed refund to send", code="noFailedRefund")
    refund_and_notify(order, RefundActor.SUPPORT, amount_cents=order.owed_cents)
    announce_order(order)
    db.session.commit()
    return order


def refund_missing_items(
    order: Order, missing_items: Sequence[MissingItem], actor: RefundActor
) -> Order:
    """Refund `missing_items` and commit. The order becomes refunded once no unit is left."""
    action = MISSING_ITEM_ACTIONS[actor]
    lock_order(order)
    check_transition(order, action)

    amount_cents = 0
    for missing_item in missing_items:
        item = get_refundable_item(order, missing_item)
        item.refunded_quantity += missing_item.quantity
        amount_cents += missing_item.quantity * item.unit_price_cents
    order.update_item_totals()

    if order.remaining_item_count:
        refund_and_notify(order, actor, amount_cents=amount_cents)
        announce_order(order)
    else:
        apply_transition(order, action)
        refund_and_notify(order, actor)
    db.session.commit()
    return order


def announce_refund_status(order_id: UUID) -> None:
    announce_order(get_order(order_id))
    db.session.commit()


def get_refundable_item(order: Order, missing_item: MissingItem) -> OrderItem:
    item = next((item for item in order.items if item.id == missing_item.item_id), None)
    if item is None:
        raise InvalidFieldError(
            "items", "invalid", f"order {order.id} has no item {missing_item.item_id}"
        )
    if item.refunded_quantity != missing_item.refunded_quantity:
        raise ConflictError(
            f"refundedQuantity of item {item.id} is {item.refunded_quantity}, "
            f"not {missing_item.refunded_quantity}",
            code="refundQuantityChanged",
        )
    if missing_item.quantity > item.remaining_quantity:
        raise InvalidFieldError(
            "items",
            "outOfRange",
            f"quantity {missing_item.quantity} exceeds the {item.remaining_quantity} "
            f"unrefunded units of item {item.id}",
        )
    return item
