"""The row locks behind every change to an order.

Every transaction takes its locks in this order, which rules out deadlocks:

1. users, by id. Orders share the buyer's and the operator's rows; account deletion takes its
   user's row exclusively, so it never overlaps a change to one of that user's orders.
2. the store.
3. orders, by id, then their items and refunds.
4. listings, by id.

Nothing calls the card processor, SMTP or Redis while it holds one of them.
"""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, bindparam, select

from lastloaf.accounts.locks import lock_users
from lastloaf.database import db
from lastloaf.orders.models import Order


def select_orders_for_update(condition: ColumnElement[bool]) -> Select[Order]:
    return (
        select(Order)
        .where(condition)
        .order_by(Order.id)
        .with_for_update(key_share=True, of=Order)
        .execution_options(populate_existing=True)
    )


# Every change to an order runs this, so it is built once.
LOCK_ORDER = select_orders_for_update(Order.id == bindparam("order_id"))


def lock_order(order: Order) -> None:
    """Lock `order` and its participants until the transaction ends, and reload its state."""
    lock_users(order.buyer_id, order.store.owner_id)
    db.session.scalars(LOCK_ORDER, {"order_id": order.id}).all()


def lock_matching_orders(condition: ColumnElement[bool]) -> Sequence[Order]:
    return db.session.scalars(select_orders_for_update(condition)).all()
