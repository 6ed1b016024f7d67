from datetime import timedelta
from typing import Any

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from dev.sandbox.cards import DECLINED_CARD
from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers, create_user
from tests.listings.factories import create_listing
from tests.orders.factories import (
    create_order_in_status,
    create_paid_order,
    create_pending_order,
    pay_order,
)
from tests.orders.helpers import post_missing_item
from tests.responses import list_values
from tests.statements import count_statements
from tests.stores.factories import create_store

STATUSES = ["pendingPayment", "paid", "confirmed", "ready", "completed", "rejected"]


def get_buyer_page(client: FlaskClient, buyer: User, **query: str) -> TestResponse:
    return client.get("/orders", query_string=query, headers=build_auth_headers(buyer))


def get_store_page(client: FlaskClient, store: Store, **query: Any) -> TestResponse:
    headers = build_auth_headers(store.owner)
    return client.get(f"/stores/{store.id}/orders", query_string=query, headers=headers)


def create_order_in_each_status() -> tuple[User, Store]:
    listing, buyer = create_listing(), create_user()
    for status in STATUSES:
        create_order_in_status(status, listing, buyer=buyer)
    return buyer, listing.store


@pytest.mark.parametrize(
    ("group", "expected_statuses"),
    [("active", {"paid", "confirmed", "ready"}), ("past", {"completed", "rejected"})],
)
def test_buyer_group_holds_its_statuses(
    client: FlaskClient, group: str, expected_statuses: set[str]
) -> None:
    buyer, _ = create_order_in_each_status()

    page = get_buyer_page(client, buyer, group=group)

    assert set(list_values(page, "status")) == expected_statuses


@pytest.mark.parametrize(
    ("group", "expected_statuses"),
    [
        ("new", ["paid"]),
        ("confirmed", ["confirmed"]),
        ("ready", ["ready"]),
        ("done", ["rejected", "completed"]),
    ],
)
def test_store_group_holds_its_statuses(
    client: FlaskClient, group: str, expected_statuses: list[str]
) -> None:
    _, store = create_order_in_each_status()

    assert list_values(get_store_page(client, store, group=group), "status") == expected_statuses


def test_declined_order_is_not_a_past_order(client: FlaskClient) -> None:
    order = create_paid_order(card=DECLINED_CARD)

    assert get_buyer_page(client, order.buyer, group="past").json["items"] == []


def test_sold_out_order_is_listed_for_its_buyer_only(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=1)
    order = create_pending_order(listing)
    create_paid_order(listing)
    pay_order(order)

    assert list_values(get_buyer_page(client, order.buyer, group="past"), "id") == [str(order.id)]
    assert get_store_page(client, listing.store, group="done").json["items"] == []


def test_open_orders_are_sorted_by_pickup_start(client: FlaskClient) -> None:
    early = create_listing()
    late = create_listing(early.store, pickup_start=early.pickup_start + timedelta(hours=1))
    late_order, early_order = create_paid_order(late), create_paid_order(early)

    page = get_store_page(client, early.store, group="new")

    assert list_values(page, "number") == [early_order.number, late_order.number]


def test_open_orders_with_one_pickup_start_are_sorted_by_number(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=8)
    numbers = [create_paid_order(listing).number for _ in range(8)]

    page = get_store_page(client, listing.store, group="new")

    assert list_values(page, "number") == numbers


def test_cursor_continues_after_the_last_order(client: FlaskClient) -> None:
    listing = create_listing()
    orders = [create_paid_order(listing) for _ in range(3)]
    cursor = get_store_page(client, listing.store, limit=2).json["nextCursor"]

    page = get_store_page(client, listing.store, limit=2, cursor=cursor)

    assert (list_values(page, "number"), page.json["nextCursor"]) == ([orders[0].number], None)


def test_counts_cover_the_open_groups(client: FlaskClient) -> None:
    listing = create_listing()
    create_paid_order(listing)
    create_paid_order(listing)
    create_order_in_status("ready", listing)

    response = client.get(
        f"/stores/{listing.store_id}/order-counts", headers=build_auth_headers(listing.store.owner)
    )

    assert response.json == {"new": 2, "confirmed": 0, "ready": 1}


def test_operator_sees_the_amount_net_of_refunds_and_fee(client: FlaskClient) -> None:
    order = create_paid_order(create_listing(price_cents=400), quantity=3)
    post_missing_item(client, order)

    assert list_values(get_store_page(client, order.store), "netCents") == [720]


def test_another_operator_cannot_list_a_stores_orders(client: FlaskClient) -> None:
    headers = build_auth_headers(create_store().owner)

    assert client.get(f"/stores/{create_store().id}/orders", headers=headers).status_code == 404


def test_query_count_does_not_grow_with_the_page(client: FlaskClient) -> None:
    _, store = create_order_in_each_status()

    def count_queries(limit: int) -> int:
        db.session.refresh(store.owner)
        return count_statements(get_store_page, client, store, limit=limit)

    assert count_queries(5) == count_queries(1)
