"""Idempotent checkout: commit the order, create its payment intent, then attach the intent.

A crash or a processor timeout between those steps leaves a pendingPayment order with no intent.
Nothing can be charged for it, because a client secret is returned only for an attached intent.
A replay resumes at the missing step; with no replay, the payment timeout cancels the order.
"""

import hashlib
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from lastloaf.accounts.locks import lock_acting_user, lock_users
from lastloaf.accounts.models import User
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.errors import ConflictError, InvalidInputError
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import (
    AmountTooSmallError,
    PaymentIntent,
    PaymentRequestRejectedError,
)
from lastloaf.listings.models import Listing
from lastloaf.orders.cancellation import cancel_unpaid_order
from lastloaf.orders.locks import lock_order
from lastloaf.orders.models import CancelReason, Order, OrderStatus
from lastloaf.orders.payment_sync import sync_payment
from lastloaf.orders.pricing import Cart, check_cart_is_current, load_listings, price_cart
from lastloaf.payments.outbox import add_intent_cancellation
from lastloaf.stores.models import Store


@dataclass(frozen=True)
class PaymentSession:
    """What the phone needs to send card details straight to the processor."""

    api_url: str
    publishable_key: str
    client_secret: str = field(repr=False)


@dataclass(frozen=True)
class Checkout:
    order: Order
    # None once the order has left pendingPayment.
    payment: PaymentSession | None


def start_checkout(
    buyer: User, cart: Cart, expected_total_cents: int, idempotency_key: str
) -> Checkout:
    replayed_order = find_keyed_order(buyer.id, idempotency_key)
    order = replayed_order or insert_order(buyer.id, cart, expected_total_cents, idempotency_key)
    if order.request_hash != hash_request(cart, expected_total_cents):
        raise ConflictError(
            f"Idempotency-Key was used for order {order.id} with another body",
            code="idempotencyKeyReused",
        )

    intent = None
    if order.status is OrderStatus.PENDING_PAYMENT:
        intent = sync_payment(order) or create_payment_intent(order)
    if intent is None or order.status is not OrderStatus.PENDING_PAYMENT:
        return Checkout(order, None)
    if replayed_order:
        # The offer may have ended since the first request, and a charge would only be refunded.
        check_cart_is_current(cart, load_listings(cart), expected_total_cents)
    config = get_config()
    return Checkout(
        order,
        PaymentSession(
            config.payment_api_url, config.payment_publishable_key, intent.client_secret
        ),
    )


def hash_request(cart: Cart, expected_total_cents: int) -> str:
    lines = ",".join(f"{listing_id}x{quantity}" for listing_id, quantity in sorted(cart.items()))
    return hashlib.sha256(f"{lines}={expected_total_cents}".encode()).hexdigest()


def find_keyed_order(buyer_id: UUID, idempotency_key: str) -> Order | None:
    return db.session.scalar(
        select(Order).where(Order.buyer_id == buyer_id, Order.idempotency_key == idempotency_key)
    )


def insert_order(
    buyer_id: UUID, cart: Cart, expected_total_cents: int, idempotency_key: str
) -> Order:
    """Commit a new order, or return the one that a concurrent request with the key committed."""
    lock_participants(buyer_id, cart)
    order = price_cart(cart, expected_total_cents)
    order.buyer_id = buyer_id
    order.idempotency_key = idempotency_key
    order.request_hash = hash_request(cart, expected_total_cents)
    db.session.add(order)
    try:
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        concurrent_order = find_keyed_order(buyer_id, idempotency_key)
        if concurrent_order is None:
            raise
        return concurrent_order
    return order


def lock_participants(buyer_id: UUID, cart: Cart) -> None:
    """Lock the buyer and the operator. A deleted operator's listings then fail pricing."""
    operator_ids = db.session.scalars(
        select(Store.owner_id)
        .join_from(Listing, Store)
        .where(Listing.id.in_(cart), Store.owner_id.is_not(None))
        .distinct()
    ).all()
    if not lock_users(buyer_id, *operator_ids):
        lock_acting_user(buyer_id)


def create_payment_intent(order: Order) -> PaymentIntent:
    try:
        intent = get_gateways().payment.create_payment_intent(
            order_id=order.id,
            amount_cents=order.total_cents,
            fee_cents=order.fee_cents,
            currency=order.currency,
            payout_account_id=str(order.store.payout_account_id),
            store_country_code=order.store.country_code,
        )
    except PaymentRequestRejectedError as error:
        # A replay would be rejected too, so the order ends and the app starts a new one.
        lock_order(order)
        if order.status is OrderStatus.PENDING_PAYMENT:
            cancel_unpaid_order(order, CancelReason.PAYMENT_FAILED)
        db.session.commit()
        if isinstance(error, AmountTooSmallError):
            message = f"total {order.total_cents} is below the processor's minimum"
            raise InvalidInputError(message, code="totalBelowMinimum") from error
        raise
    return attach_payment_intent(order, intent)


def attach_payment_intent(order: Order, intent: PaymentIntent) -> PaymentIntent:
    """Attach `intent` unless a concurrent replay attached another; return the attached one."""
    lock_order(order)
    attached_intent_id = order.payment_intent_id or intent.id
    order.payment_intent_id = attached_intent_id
    if attached_intent_id != intent.id or order.status is OrderStatus.CANCELLED:
        add_intent_cancellation(intent.id)
    db.session.commit()
    if attached_intent_id != intent.id:
        return get_gateways().payment.get_payment_intent(attached_intent_id)
    return intent
