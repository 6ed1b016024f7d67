import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.orders.models import Order
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import create_order_in_status, create_paid_order
from tests.orders.helpers import (
    list_processor_refund_amounts,
    post_confirm,
    post_mark_ready,
    post_reject,
)


def post_batch(client: FlaskClient, store: Store, action: str, orders: list[Order]) -> TestResponse:
    return client.post(
        f"/stores/{store.id}/{action}",
        json={"orderIds": [order.id for order in orders]},
        headers=build_auth_headers(store.owner),
    )


def test_confirm_and_mark_ready_each_notify_the_buyer(client: FlaskClient) -> None:
    order = create_paid_order()

    post_confirm(client, order)
    post_mark_ready(client, order)

    assert list_notification_kinds(order.buyer) == ["receipt", "confirmed", "ready"]


def test_buyer_sees_the_reject_reason(client: FlaskClient) -> None:
    order = create_paid_order()

    post_reject(client, order, "  Oven broke ")

    response = client.get(f"/orders/{order.id}", headers=build_auth_headers(order.buyer))
    assert response.json["rejectReason"] == "Oven broke"


def test_reject_refunds_in_full(client: FlaskClient) -> None:
    order = create_paid_order(create_listing(price_cents=400))

    post_reject(client, order)

    assert list_processor_refund_amounts(order) == [400]


def test_reject_does_not_restore_stock(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=5)

    post_reject(client, create_paid_order(listing))

    assert listing.quantity_left == 4


def test_reject_notifies_the_buyer(client: FlaskClient) -> None:
    order = create_paid_order()

    post_reject(client, order)

    assert list_notification_kinds(order.buyer) == ["receipt", "rejected"]


@pytest.mark.parametrize(("reason", "field_code"), [("  ", "required"), ("x" * 301, "tooLong")])
def test_reject_needs_a_valid_reason(client: FlaskClient, reason: str, field_code: str) -> None:
    assert post_reject(client, create_paid_order(), reason).json["fields"] == {"reason": field_code}


@pytest.mark.parametrize(
    ("action", "status", "expected_status"),
    [("confirm-orders", "paid", "confirmed"), ("mark-orders-ready", "confirmed", "ready")],
)
def test_batch_updates_every_order(
    client: FlaskClient, action: str, status: str, expected_status: str
) -> None:
    listing = create_listing()
    orders = [create_order_in_status(status, listing) for _ in range(2)]

    post_batch(client, listing.store, action, orders)

    assert [order.status for order in orders] == [expected_status] * 2


def test_batch_reports_an_order_that_changed_meanwhile(client: FlaskClient) -> None:
    listing = create_listing()
    cancelled_order = create_order_in_status("cancelled", listing)
    paid_order = create_paid_order(listing)

    response = post_batch(client, listing.store, "confirm-orders", [cancelled_order, paid_order])

    assert response.json == {
        "updatedOrderIds": [str(paid_order.id)],
        "skippedOrders": [
            {"id": str(cancelled_order.id), "number": cancelled_order.number, "status": "cancelled"}
        ],
    }


def test_batch_with_another_stores_order_changes_nothing(client: FlaskClient) -> None:
    own_order, other_order = create_paid_order(), create_paid_order()

    response = post_batch(client, own_order.store, "confirm-orders", [own_order, other_order])

    assert (response.status_code, own_order.status, other_order.status) == (404, "paid", "paid")
