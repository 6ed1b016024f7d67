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

from sqlalchemy import ColumnElement, select

from lastloaf.accounts.locks import lock_users
from lastloaf.database import db
from lastloaf.orders.models import Order


def lock_order(order: Order) -> None:
    """Lock `order` and its participants until the transaction ends, and reload its state."""
    lock_users(order.buyer_id, order.store.owner_id)
    lock_matching_orders(Order.id == order.id)


def lock_matching_orders(condition: ColumnElement[bool]) -> Sequence[Order]:
    return db.session.scalars(
        select(Order)
        .where(condition)
        .order_by(Order.id)
        .with_for_update(key_share=True, of=Order)
        .execution_options(populate_existing=True)
    ).all()
