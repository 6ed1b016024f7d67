"""The order state machine: one table, and the one function that changes an order's status."""

from collections.abc import Collection
from enum import Enum, auto
from typing import NamedTuple

from sqlalchemy import update

from lastloaf.database import db, get_current_time
from lastloaf.errors import ConflictError
from lastloaf.orders.messages import announce_order
from lastloaf.orders.models import OPEN_STATUSES, SOLD_STATUSES, Order, OrderEvent
from lastloaf.orders.models import OrderStatus as Status


class OrderAction(Enum):
    PAY = auto()
    CANCEL_UNPAID = auto()
    CANCEL_PAID = auto()
    CONFIRM = auto()
    REJECT = auto()
    MARK_READY = auto()
    COMPLETE = auto()
    MARK_NO_SHOW = auto()
    REFUND_UNFULFILLED = auto()
    REFUND_BY_OPERATOR = auto()
    REFUND_BY_SUPPORT = auto()


class Transition(NamedTuple):
    source_statuses: Collection[Status]
    target_status: Status


TRANSITIONS = {
    OrderAction.PAY: Transition([Status.PENDING_PAYMENT], Status.PAID),
    OrderAction.CANCEL_UNPAID: Transition([Status.PENDING_PAYMENT], Status.CANCELLED),
    OrderAction.CANCEL_PAID: Transition([Status.PAID], Status.CANCELLED),
    OrderAction.CONFIRM: Transition([Status.PAID], Status.CONFIRMED),
    OrderAction.REJECT: Transition([Status.PAID], Status.REJECTED),
    OrderAction.MARK_READY: Transition([Status.CONFIRMED], Status.READY),
    OrderAction.COMPLETE: Transition([Status.CONFIRMED, Status.READY], Status.COMPLETED),
    OrderAction.MARK_NO_SHOW: Transition([Status.READY], Status.NO_SHOW),
    OrderAction.REFUND_UNFULFILLED: Transition([Status.PAID, Status.CONFIRMED], Status.REFUNDED),
    OrderAction.REFUND_BY_OPERATOR: Transition(OPEN_STATUSES, Status.REFUNDED),
    OrderAction.REFUND_BY_SUPPORT: Transition(SOLD_STATUSES, Status.REFUNDED),
}


class InvalidTransitionError(ConflictError):
    code = "invalidTransition"

    def __init__(self, order: Order, action: OrderAction) -> None:
        target_status = TRANSITIONS[action].target_status
        super().__init__(
            f"order {order.id} cannot change from {order.status} to {target_status}",
            details={"status": order.status},
        )


def check_transition(order: Order, action: OrderAction) -> None:
    if order.status not in TRANSITIONS[action].source_statuses:
        raise InvalidTransitionError(order, action)


def apply_transition(order: Order, action: OrderAction, **column_values: object) -> None:
    """Change the status of the locked `order`, set `column_values` and append to its timeline."""
    source_statuses, target_status = TRANSITIONS[action]
    now = get_current_time()
    updated_id = db.session.scalar(
        update(Order)
        .where(Order.id == order.id, Order.status.in_(source_statuses))
        .values(status=target_status, updated_at=now, **column_values)
        .returning(Order.id)
        .execution_options(synchronize_session="fetch")
    )
    if updated_id is None:
        raise InvalidTransitionError(order, action)
    order.timeline.append(OrderEvent(status=target_status, created_at=now))
    announce_order(order)
