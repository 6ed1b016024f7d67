"""The operator's actions on paid orders. Each function commits."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.locks import lock_order
from lastloaf.orders.messages import notify_buyer
from lastloaf.orders.models import Order
from lastloaf.orders.refunds import refund_order
from lastloaf.orders.transitions import InvalidTransitionError, OrderAction, apply_transition
from lastloaf.payments.models import RefundActor
from lastloaf.stores.models import Store


@dataclass(frozen=True)
class BatchResult:
    updated_order_ids: list[UUID] = field(default_factory=list)
    skipped_orders: list[Order] = field(default_factory=list)


def confirm_order(order: Order) -> Order:
    return advance_order(order, OrderAction.CONFIRM, NotificationKind.CONFIRMED)


def mark_order_ready(order: Order) -> Order:
    return advance_order(order, OrderAction.MARK_READY, NotificationKind.READY)


def advance_order(order: Order, action: OrderAction, kind: NotificationKind) -> Order:
    lock_order(order)
    apply_transition(order, action)
    notify_buyer(order, kind)
    db.session.commit()
    return order


def reject_order(order: Order, reason: str) -> Order:
    """Reject and refund `order`. Its stock is not restored, since the store may not have it."""
    lock_order(order)
    apply_transition(order, OrderAction.REJECT, reject_reason=reason)
    refund_order(order, RefundActor.OPERATOR, reason)
    notify_buyer(order, NotificationKind.REJECTED, reason=reason)
    db.session.commit()
    return order


def update_orders(
    store: Store, order_ids: Sequence[UUID], update_order: Callable[[Order], Order]
) -> BatchResult:
    """Call `update_order` on each order in its own transaction, skipping those that changed."""
    orders = db.session.scalars(
        select(Order)
        .where(Order.store_id == store.id, Order.id.in_(order_ids))
        .order_by(Order.number)
    ).all()
    if unknown_ids := set(order_ids) - {order.id for order in orders}:
        raise NotFoundError(f"store {store.id} has no order {min(unknown_ids)}")

    result = BatchResult()
    for order in orders:
        try:
            result.updated_order_ids.append(update_order(order).id)
        except InvalidTransitionError:
            db.session.rollback()
            result.skipped_orders.append(order)
    return result
