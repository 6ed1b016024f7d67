"""Orders made through the real checkout and the sandbox processor. Every factory commits."""

from collections.abc import Mapping
from typing import Any
from uuid import uuid4

from dev.sandbox.cards import SUCCESSFUL_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.accounts.models import User
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.gateways import get_gateways
from lastloaf.listings.models import Listing
from lastloaf.orders import fulfillment
from lastloaf.orders.cancellation import cancel_order
from lastloaf.orders.checkout import start_checkout
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.orders.payment_sync import sync_payment
from lastloaf.orders.pickup_codes import verify_pickup
from lastloaf.orders.refunds import refund_by_support
from lastloaf.orders.transitions import OrderAction, apply_transition
from tests.accounts.factories import create_user
from tests.listings.factories import create_listing


def create_cart_order(quantities: Mapping[Listing, int], buyer: User | None = None) -> Order:
    """Create a pendingPayment order with one line for each listing."""
    cart = {listing.id: quantity for listing, quantity in quantities.items()}
    total_cents = sum(listing.price_cents * quantity for listing, quantity in quantities.items())
    return start_checkout(buyer or create_user(), cart, total_cents, str(uuid4())).order


def create_pending_order(
    listing: Listing | None = None, quantity: int = 1, buyer: User | None = None
) -> Order:
    return create_cart_order({listing or create_listing(): quantity}, buyer)


def charge_card(order: Order, card: str = SUCCESSFUL_CARD) -> dict[str, Any]:
    """Confirm the order's intent as the phone does, without telling the server."""
    intent = get_gateways().payment.get_payment_intent(order.payment_intent_id)
    return SandboxClient(get_config().payment_api_url).pay(intent.client_secret, card)


def create_charged_order(
    quantities: Mapping[Listing, int] | None = None, card: str = SUCCESSFUL_CARD
) -> Order:
    """Create a pendingPayment order whose successful charge the server has not yet seen."""
    order = create_cart_order(quantities or {create_listing(): 1})
    charge_card(order, card)
    return order


def pay_order(order: Order, card: str = SUCCESSFUL_CARD) -> Order:
    charge_card(order, card)
    sync_payment(order)
    db.session.expire_all()
    return order


def create_paid_order(
    listing: Listing | None = None,
    quantity: int = 1,
    buyer: User | None = None,
    card: str = SUCCESSFUL_CARD,
) -> Order:
    return pay_order(create_pending_order(listing, quantity, buyer), card)


def complete_order(order: Order) -> None:
    verify_pickup(order.store, order.pickup_code, order.id)


def mark_no_show(order: Order) -> None:
    apply_transition(order, OrderAction.MARK_NO_SHOW)
    db.session.commit()


STEPS_TO_READY = [pay_order, fulfillment.confirm_order, fulfillment.mark_order_ready]
STEPS_BY_STATUS = {
    OrderStatus.PENDING_PAYMENT: [],
    OrderStatus.PAID: [pay_order],
    OrderStatus.CONFIRMED: [pay_order, fulfillment.confirm_order],
    OrderStatus.READY: STEPS_TO_READY,
    OrderStatus.COMPLETED: [*STEPS_TO_READY, complete_order],
    OrderStatus.NO_SHOW: [*STEPS_TO_READY, mark_no_show],
    OrderStatus.CANCELLED: [pay_order, cancel_order],
    OrderStatus.REJECTED: [pay_order, lambda order: fulfillment.reject_order(order, "Closed")],
    OrderStatus.REFUNDED: [pay_order, lambda order: refund_by_support(order, "Complaint")],
}


def create_order_in_status(
    status: str, listing: Listing | None = None, quantity: int = 1, buyer: User | None = None
) -> Order:
    """Create an order in `status`. Any status but pendingPayment is reached by paying first."""
    order = create_pending_order(listing, quantity, buyer)
    for apply_step in STEPS_BY_STATUS[OrderStatus(status)]:
        apply_step(order)
    db.session.expire_all()
    return order
