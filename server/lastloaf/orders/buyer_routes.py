"""A buyer's checkout and orders."""

from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.rate_limits import limit_per_account
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, build_page_schema
from lastloaf.orders import cancellation, checkout, payment_sync, queries
from lastloaf.orders.models import Order
from lastloaf.orders.pricing import Cart
from lastloaf.orders.request_schemas import (
    BuyerOrdersQuerySchema,
    CreateOrderSchema,
    IdempotencyHeaderSchema,
)
from lastloaf.orders.schemas import BuyerOrderSchema, CheckoutSchema

blueprint = Blueprint("orders", __name__)


@blueprint.post("/orders")
@login_required
@limit_per_account("20/minute", per_address="300/minute")
@blueprint.arguments(IdempotencyHeaderSchema, location="headers", as_kwargs=True)
@blueprint.arguments(CreateOrderSchema, as_kwargs=True)
@blueprint.response(201, CheckoutSchema)
def create_order(cart: Cart, expected_total_cents: int, idempotency_key: str) -> checkout.Checkout:
    """Price a cart and start its payment. Repeating the Idempotency-Key resumes that order."""
    return checkout.start_checkout(get_current_user(), cart, expected_total_cents, idempotency_key)


@blueprint.get("/orders")
@login_required
@blueprint.arguments(BuyerOrdersQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(BuyerOrderSchema))
def list_orders(
    group: queries.BuyerOrderGroup | None, cursor: str | None, limit: int
) -> Page[Order]:
    """List the buyer's orders. An order that was never charged is in neither group."""
    return queries.list_buyer_orders(get_current_user(), group, cursor, limit)


@blueprint.get("/orders/<uuid:order_id>")
@login_required
@blueprint.response(200, BuyerOrderSchema)
def get_order(order_id: UUID) -> Order:
    """Get one of the buyer's orders, with its pickup code."""
    return queries.get_buyer_order(order_id, get_current_user())


@blueprint.post("/orders/<uuid:order_id>/sync-payment")
@login_required
@limit_per_account("120/minute", per_address="1200/minute")
@blueprint.response(200, BuyerOrderSchema)
def sync_payment(order_id: UUID) -> Order:
    """Read the payment's state from the processor and apply it to the order."""
    order = queries.get_buyer_order(order_id, get_current_user())
    payment_sync.sync_payment(order)
    return order


@blueprint.post("/orders/<uuid:order_id>/cancel")
@login_required
@blueprint.response(200, BuyerOrderSchema)
def cancel_order(order_id: UUID) -> Order:
    """Cancel an order that the store has not confirmed, and refund any charge."""
    return cancellation.cancel_order(queries.get_buyer_order(order_id, get_current_user()))
