"""Generating and verifying the code that a buyer shows at pickup."""

import re
import secrets
import unicodedata
from uuid import UUID

from sqlalchemy import exists, select

from lastloaf.database import db
from lastloaf.errors import ConflictError, InvalidInputError
from lastloaf.orders.locks import lock_order
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.orders.transitions import OrderAction, apply_transition
from lastloaf.stores.models import Store

# 0, O, 1, I and L are left out because they are easily confused.
CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6
SEPARATORS = re.compile(r"[\s-]")

VERIFICATION_CONFLICT_CODES = {
    OrderStatus.PAID: "orderNotConfirmed",
    OrderStatus.COMPLETED: "alreadyCollected",
}


def generate_pickup_code(store_id: UUID) -> str:
    """Return a random code that none of the store's orders has.

    If two transactions draw the same code, a unique index fails one, and its sync is repeated.
    """
    while True:
        code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
        is_taken = exists().where(Order.store_id == store_id, Order.pickup_code == code)
        if not db.session.scalar(select(is_taken)):
            return code


def verify_pickup(store: Store, code: str, order_id: UUID | None) -> Order:
    """Complete the store's order that has `code`, and commit. `order_id` narrows the match."""
    order = get_order_by_code(store, code, order_id)
    lock_order(order)
    if conflict_code := VERIFICATION_CONFLICT_CODES.get(order.status):
        raise ConflictError(
            f"order {order.id} is {order.status}",
            code=conflict_code,
            details={"orderId": str(order.id), "number": order.number},
        )
    apply_transition(order, OrderAction.COMPLETE)
    db.session.commit()
    return order


def get_order_by_code(store: Store, code: str, order_id: UUID | None) -> Order:
    normalized_code = SEPARATORS.sub("", unicodedata.normalize("NFKC", code)).upper()
    statement = select(Order).where(
        Order.store_id == store.id, Order.pickup_code == normalized_code
    )
    if order_id:
        statement = statement.where(Order.id == order_id)
    order = db.session.scalar(statement)
    if order is None:
        raise InvalidInputError(
            f"code matches no order of store {store.id}", code="wrongPickupCode"
        )
    return order
