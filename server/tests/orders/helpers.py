"""Order requests, each sent as the user who is allowed to make it."""

from collections.abc import Mapping
from operator import attrgetter
from typing import Any

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import PaymentStatus
from lastloaf.listings.models import Listing
from lastloaf.orders.models import Order, OrderItem
from tests.accounts.factories import build_auth_headers, create_agent

parametrize_participant = pytest.mark.parametrize(
    "get_participant", [attrgetter("buyer"), attrgetter("store.owner")], ids=["buyer", "operator"]
)


def post_checkout(
    client: FlaskClient,
    buyer: User,
    quantities: Mapping[Listing, int],
    key: str = "key",
    **body: Any,
) -> TestResponse:
    defaults = {
        "items": [
            {"listingId": listing.id, "quantity": quantity}
            for listing, quantity in quantities.items()
        ],
        "expectedTotalCents": sum(
            listing.price_cents * quantity for listing, quantity in quantities.items()
        ),
    }
    headers = build_auth_headers(buyer) | {"Idempotency-Key": key}
    return client.post("/orders", json=defaults | body, headers=headers)


def post_action(
    client: FlaskClient, order: Order, action: str, user: User, **body: Any
) -> TestResponse:
    return client.post(f"/orders/{order.id}/{action}", json=body, headers=build_auth_headers(user))


def post_sync(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "sync-payment", order.buyer)


def post_cancel(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "cancel", order.buyer)


def post_confirm(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "confirm", order.store.owner)


def post_mark_ready(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "mark-ready", order.store.owner)


def post_reject(client: FlaskClient, order: Order, reason: str = "Oven broke") -> TestResponse:
    return post_action(client, order, "reject", order.store.owner, reason=reason)


def post_refund(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "refund", create_agent(), reason="Stale bread")


def post_verify(client: FlaskClient, order: Order, **body: Any) -> TestResponse:
    return client.post(
        f"/stores/{order.store_id}/verify-pickup",
        json={"code": order.pickup_code} | body,
        headers=build_auth_headers(order.store.owner),
    )


def post_missing_item(
    client: FlaskClient,
    order: Order,
    user: User | None = None,
    item: OrderItem | None = None,
    **line: Any,
) -> TestResponse:
    defaults = {"itemId": (item or order.items[0]).id, "quantity": 1, "refundedQuantity": 0}
    user = user or order.store.owner
    return post_action(client, order, "missing-items", user, items=[defaults | line])


def get_intent_status(order: Order) -> PaymentStatus:
    return get_gateways().payment.get_payment_intent(order.payment_intent_id).status


def list_processor_refund_amounts(order: Order) -> list[int]:
    refunds = get_gateways().payment.list_refunds(payment_intent_id=order.payment_intent_id)
    return sorted(refund.amount_cents for refund in refunds)
