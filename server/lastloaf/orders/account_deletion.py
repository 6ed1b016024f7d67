"""What deleting an account does to its orders."""

from sqlalchemy import and_, exists, or_, select, update

from lastloaf.accounts.locks import lock_current_user
from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.errors import ConflictError
from lastloaf.orders.cancellation import cancel_unpaid_order
from lastloaf.orders.locks import lock_matching_orders
from lastloaf.orders.models import OPEN_STATUSES, CancelReason, Order, OrderStatus
from lastloaf.payments.models import Refund
from lastloaf.stores.models import Store


def release_orders(user: User) -> None:
    """Lock `user`, cancel their and their store's unpaid orders, and anonymise their purchases.

    Raise ConflictError while the user or their store has an open order. The caller commits.
    """
    lock_current_user(user, for_deletion=True)
    store_id = select(Store.id).where(Store.owner_id == user.id).scalar_subquery()
    is_participant = or_(Order.buyer_id == user.id, Order.store_id == store_id)

    if db.session.scalar(select(exists().where(is_participant, Order.status.in_(OPEN_STATUSES)))):
        raise ConflictError(f"user {user.id} has open paid orders", code="openOrdersExist")

    is_unpaid = Order.status == OrderStatus.PENDING_PAYMENT
    for order in lock_matching_orders(and_(is_participant, is_unpaid)):
        cancel_unpaid_order(order, CancelReason.ACCOUNT_DELETED)
    anonymize_purchases(user)


def anonymize_purchases(buyer: User) -> None:
    # Reasons are free text written to or about the buyer, so they can contain the buyer's name.
    order_ids = select(Order.id).where(Order.buyer_id == buyer.id)
    db.session.execute(update(Refund).where(Refund.order_id.in_(order_ids)).values(reason=None))
    db.session.execute(
        update(Order).where(Order.buyer_id == buyer.id).values(buyer_id=None, reject_reason=None)
    )
