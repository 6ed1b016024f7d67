"""Reading orders. Another user's order is reported as absent."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, func, or_, select
from sqlalchemy.orm import selectinload

from lastloaf.accounts.models import User
from lastloaf.api.pagination import Page, paginate
from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.orders.models import OPEN_STATUSES, Order, OrderStatus
from lastloaf.stores.models import Store


class BuyerOrderGroup(StrEnum):
    ACTIVE = "active"
    PAST = "past"


class StoreOrderGroup(StrEnum):
    NEW = "new"
    CONFIRMED = "confirmed"
    READY = "ready"
    DONE = "done"


OPEN_GROUP_STATUSES = {
    StoreOrderGroup.NEW: OrderStatus.PAID,
    StoreOrderGroup.CONFIRMED: OrderStatus.CONFIRMED,
    StoreOrderGroup.READY: OrderStatus.READY,
}


def select_orders() -> Select[Order]:
    """Select orders with all that their schemas read, in a constant number of queries."""
    return select(Order).options(
        selectinload(Order.items),
        selectinload(Order.timeline),
        selectinload(Order.refunds),
        selectinload(Order.buyer),
    )


def get_order(order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    order = db.session.scalar(select(Order).where(Order.id == order_id, *conditions))
    if order is None:
        raise NotFoundError(f"order {order_id} does not exist")
    return order


def get_buyer_order(order_id: UUID, buyer: User) -> Order:
    return get_order(order_id, Order.buyer_id == buyer.id)


def get_operator_order(order_id: UUID, operator: User) -> Order:
    return get_order(order_id, Order.store.has(Store.owner_id == operator.id))


def get_participant_order(order_id: UUID, user: User) -> Order:
    is_operator = Order.store.has(Store.owner_id == user.id)
    return get_order(order_id, or_(Order.buyer_id == user.id, is_operator))


def build_store_order_condition(store: Store) -> ColumnElement[bool]:
    """Match the orders that a store's lists show: those that were paid at some point."""
    return and_(Order.store_id == store.id, Order.paid_at.is_not(None))


def list_buyer_orders(
    buyer: User, group: BuyerOrderGroup | None, cursor: str | None, limit: int
) -> Page[Order]:
    """List active orders by earliest pickup, and others newest first."""
    statement = select_orders().where(Order.buyer_id == buyer.id)
    if group is BuyerOrderGroup.ACTIVE:
        statement = statement.where(Order.status.in_(OPEN_STATUSES))
        return paginate(statement, [Order.pickup_start, Order.id], cursor, limit)
    if group is BuyerOrderGroup.PAST:
        statement = statement.where(
            Order.status.not_in(OPEN_STATUSES), Order.charged_at.is_not(None)
        )
    return paginate(statement, [Order.created_at, Order.id], cursor, limit, descending=True)


def list_store_orders(
    store: Store, group: StoreOrderGroup | None, cursor: str | None, limit: int
) -> Page[Order]:
    """List an open group by earliest pickup, then number, and others most recently paid first."""
    statement = select_orders().where(build_store_order_condition(store))
    if group in OPEN_GROUP_STATUSES:
        statement = statement.where(Order.status == OPEN_GROUP_STATUSES[group])
        return paginate(statement, [Order.pickup_start, Order.number], cursor, limit)
    if group is StoreOrderGroup.DONE:
        statement = statement.where(Order.status.not_in(OPEN_STATUSES))
    return paginate(statement, [Order.paid_at, Order.id], cursor, limit, descending=True)


def count_open_orders(store: Store) -> dict[str, int]:
    rows = db.session.execute(
        select(Order.status, func.count())
        .where(Order.store_id == store.id, Order.status.in_(OPEN_STATUSES))
        .group_by(Order.status)
    ).all()
    counts = dict(rows)
    return {group.value: counts.get(status, 0) for group, status in OPEN_GROUP_STATUSES.items()}
