from typing import Any

import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers, create_agent
from tests.listings.factories import create_listing
from tests.orders.factories import create_order_in_status
from tests.orders.helpers import post_missing_item
from tests.stores.factories import create_store


def get_impact(client: FlaskClient, buyer: User) -> dict[str, Any]:
    return client.get("/me/impact", headers=build_auth_headers(buyer)).json


def test_completed_order_counts_its_items_and_saving(client: FlaskClient) -> None:
    listing = create_listing(original_price_cents=1000, price_cents=400)
    order = create_order_in_status("completed", listing, quantity=2)

    assert get_impact(client, order.buyer) == {
        "collectedItemCount": 2,
        "savings": [{"currency": "USD", "savedCents": 1200}],
    }


@pytest.mark.parametrize("status", ["ready", "noShow", "cancelled"])
def test_uncollected_order_does_not_count(client: FlaskClient, status: str) -> None:
    order = create_order_in_status(status)

    assert get_impact(client, order.buyer) == {"collectedItemCount": 0, "savings": []}


def test_refunded_units_do_not_count(client: FlaskClient) -> None:
    order = create_order_in_status("completed", quantity=3)
    post_missing_item(client, order, create_agent())

    assert get_impact(client, order.buyer)["collectedItemCount"] == 2


def test_refunded_units_save_nothing(client: FlaskClient) -> None:
    listing = create_listing(original_price_cents=1000, price_cents=400)
    order = create_order_in_status("completed", listing, quantity=3)
    post_missing_item(client, order, create_agent())

    assert get_impact(client, order.buyer)["savings"] == [{"currency": "USD", "savedCents": 1200}]


def test_currencies_are_not_added_together(client: FlaskClient) -> None:
    buyer = create_order_in_status("completed").buyer
    euro_listing = create_listing(create_store(country_code="DE", currency="EUR"))
    create_order_in_status("completed", euro_listing, quantity=2, buyer=buyer)

    savings = get_impact(client, buyer)["savings"]

    assert [saving["currency"] for saving in savings] == ["EUR", "USD"]
