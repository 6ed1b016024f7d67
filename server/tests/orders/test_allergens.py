from typing import Any

import pytest
from flask.testing import FlaskClient

from lastloaf.listings.models import Listing
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.listings.helpers import patch_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import (
    create_order_in_status,
    create_paid_order,
    create_pending_order,
    pay_order,
)


@pytest.fixture
def listing() -> Listing:
    return create_listing(allergens=["gluten"], may_contain_allergens=["sesame"])


def edit_allergens(client: FlaskClient, listing: Listing, **changes: list[str]) -> None:
    assert patch_listing(client, listing, **changes).status_code == 200


@pytest.mark.parametrize(
    ("body", "expected_allergens"),
    [
        ({"allergens": ["gluten", "nuts"]}, ["nuts"]),
        ({"mayContainAllergens": ["milk", "sesame"]}, ["milk"]),
        ({"allergens": ["gluten", "sesame"], "mayContainAllergens": []}, ["sesame"]),
    ],
)
def test_added_allergen_is_shown_on_an_open_order(
    client: FlaskClient, listing: Listing, body: dict[str, Any], expected_allergens: list[str]
) -> None:
    order = create_paid_order(listing)

    edit_allergens(client, listing, **body)

    response = client.get(f"/orders/{order.id}", headers=build_auth_headers(order.buyer))
    assert response.json["items"][0]["addedAllergens"] == expected_allergens


def test_added_allergen_notifies_the_buyer(client: FlaskClient, listing: Listing) -> None:
    order = create_paid_order(listing)

    edit_allergens(client, listing, allergens=["gluten", "nuts"])

    assert list_notification_kinds(order.buyer) == ["receipt", "allergenUpdate"]


def test_removed_allergen_stays_on_the_order(client: FlaskClient, listing: Listing) -> None:
    order = create_paid_order(listing)

    edit_allergens(client, listing, allergens=["nuts"])

    assert order.items[0].allergens == ["gluten", "nuts"]


def test_allergen_that_the_order_already_has_is_not_announced(
    client: FlaskClient, listing: Listing
) -> None:
    order = create_paid_order(listing)

    edit_allergens(client, listing, allergens=[])
    edit_allergens(client, listing, allergens=["gluten"])

    assert list_notification_kinds(order.buyer) == ["receipt"]


def test_completed_order_is_unchanged(client: FlaskClient, listing: Listing) -> None:
    order = create_order_in_status("completed", listing)

    edit_allergens(client, listing, allergens=["gluten", "nuts"])

    assert order.items[0].allergens == ["gluten"]


def test_allergen_added_between_checkout_and_payment_reaches_the_order(
    client: FlaskClient, listing: Listing
) -> None:
    order = create_pending_order(listing)
    edit_allergens(client, listing, allergens=["gluten", "nuts"])

    assert pay_order(order).items[0].added_allergens == ["nuts"]


def test_undeclared_allergens_stay_undeclared() -> None:
    assert create_paid_order(create_listing(allergens=None)).items[0].allergens is None
