from datetime import timedelta
from typing import Any

import pytest
from flask.testing import FlaskClient

from lastloaf.database import get_current_time
from lastloaf.listings.models import Listing, ListingStatus
from lastloaf.listings.signals import allergens_added
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.listings.helpers import format_time_in, get_as_buyer, patch_listing
from tests.responses import get_error, list_values
from tests.stores.factories import create_store

SOLD_OUT = {"status": ListingStatus.SOLD_OUT, "quantity_left": 0}


def create_started_listing(**columns: Any) -> Listing:
    return create_listing(pickup_start=get_current_time() - timedelta(minutes=30), **columns)


def delete_listing(client: FlaskClient, listing: Listing) -> None:
    client.delete(f"/listings/{listing.id}", headers=build_auth_headers(listing.store.owner))


@pytest.mark.parametrize(
    ("status", "changes"),
    [
        (ListingStatus.ACTIVE, {"title": "Rye loaf"}),
        (ListingStatus.ACTIVE, {"status": "paused"}),
        (ListingStatus.PAUSED, {"status": "active"}),
    ],
)
def test_listing_can_change_after_its_window_opens(
    client: FlaskClient, status: ListingStatus, changes: dict[str, Any]
) -> None:
    listing = create_started_listing(status=status)

    response = patch_listing(
        client, listing, pickupStart=listing.pickup_start.isoformat(), **changes
    )

    assert changes.items() <= response.json.items()


def test_changed_pickup_start_needs_15_minutes(client: FlaskClient) -> None:
    response = patch_listing(client, create_listing(), pickupStart=format_time_in(minutes=10))

    assert response.json["fields"] == {"pickupStart": "pickupTooSoon"}


def test_publishing_a_draft_needs_15_minutes(client: FlaskClient) -> None:
    listing = create_started_listing(status=ListingStatus.DRAFT)

    response = patch_listing(client, listing, status="active")

    assert response.json["fields"] == {"pickupStart": "pickupTooSoon"}


def test_edited_price_is_compared_with_the_stored_original(client: FlaskClient) -> None:
    response = patch_listing(client, create_listing(original_price_cents=1000), priceCents=1000)

    assert response.json["fields"] == {"priceCents": "priceNotBelowOriginal"}


def test_refused_edit_changes_nothing(client: FlaskClient) -> None:
    listing = create_listing(title="Rye loaf")

    patch_listing(client, listing, title="Spelt loaf", priceCents=5000)

    assert listing.title == "Rye loaf"


@pytest.mark.parametrize(
    ("status", "requested_status"),
    [
        (ListingStatus.DRAFT, "paused"),
        (ListingStatus.ACTIVE, "draft"),
        (ListingStatus.ACTIVE, "soldOut"),
        (ListingStatus.EXPIRED, "active"),
    ],
)
def test_forbidden_status_change_is_a_conflict(
    client: FlaskClient, status: ListingStatus, requested_status: str
) -> None:
    response = patch_listing(client, create_listing(status=status), status=requested_status)

    assert get_error(response) == (409, "invalidListingStatus")


@pytest.mark.parametrize(
    ("columns", "quantity_total", "expected_state"),
    [
        ({"quantity_left": 3}, 8, (6, "active")),
        ({"quantity_left": 3}, 2, (0, "soldOut")),
        (SOLD_OUT, 6, (1, "active")),
        ({"quantity_left": 0, "status": ListingStatus.PAUSED}, 6, (1, "paused")),
    ],
)
def test_quantity_edit_applies_the_difference(
    client: FlaskClient,
    columns: dict[str, Any],
    quantity_total: int,
    expected_state: tuple[int, str],
) -> None:
    listing = create_listing(quantity_total=5, **columns)

    response = patch_listing(client, listing, quantityTotal=quantity_total)

    assert (response.json["quantityLeft"], response.json["status"]) == expected_state


def test_quantity_cannot_go_below_the_quantity_sold(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=5, quantity_left=2)

    response = patch_listing(client, listing, quantityTotal=2)

    assert response.json["fields"] == {"quantityTotal": "belowQuantitySold"}


def test_resuming_without_stock_gives_sold_out(client: FlaskClient) -> None:
    listing = create_listing(status=ListingStatus.PAUSED, quantity_left=0)

    assert patch_listing(client, listing, status="active").json["status"] == "soldOut"


def test_default_available_until_follows_pickup_end(client: FlaskClient) -> None:
    listing = patch_listing(client, create_listing(), pickupEnd=format_time_in(hours=2)).json

    assert listing["availableUntil"] == listing["pickupEnd"]


@pytest.mark.parametrize(
    ("columns", "changes", "expected_reasons"),
    [
        ({"status": ListingStatus.DRAFT}, {"status": "active"}, ["newOffer"]),
        (SOLD_OUT, {"quantityTotal": 6}, ["restock"]),
        ({}, {"priceCents": 300}, ["priceDrop"]),
        ({}, {"priceCents": 500}, []),
        (SOLD_OUT, {"priceCents": 300}, []),
        ({"status": ListingStatus.PAUSED}, {"status": "active"}, []),
    ],
)
def test_edit_is_announced(
    client: FlaskClient,
    announced_reasons: list[str],
    columns: dict[str, Any],
    changes: dict[str, Any],
    expected_reasons: list[str],
) -> None:
    patch_listing(client, create_listing(**columns), **changes)

    assert announced_reasons == expected_reasons


@pytest.mark.parametrize(
    ("changes", "expected_allergens"),
    [
        ({"allergens": ["milk", "eggs"]}, ["eggs"]),
        ({"allergens": ["milk", "nuts"]}, ["nuts"]),
        ({"mayContainAllergens": ["nuts", "soy"]}, ["soy"]),
        ({"allergens": [], "mayContainAllergens": ["milk", "nuts"]}, []),
        ({"title": "Rye loaf"}, []),
    ],
    ids=["contains", "raised", "may contain", "lowered", "unchanged"],
)
def test_added_allergens_are_signalled(
    client: FlaskClient, changes: dict[str, Any], expected_allergens: list[str]
) -> None:
    listing = create_listing(allergens=["milk"], may_contain_allergens=["nuts"])
    added_allergens = []

    with allergens_added.connected_to(lambda _, allergens: added_allergens.extend(allergens)):
        patch_listing(client, listing, **changes)

    assert added_allergens == expected_allergens


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_other_operator_cannot_change_a_listing(client: FlaskClient, method: str) -> None:
    headers = build_auth_headers(create_store().owner)

    response = client.open(
        f"/listings/{create_listing().id}", method=method, json={}, headers=headers
    )

    assert response.status_code == 404


def test_deleted_listing_is_not_found(client: FlaskClient) -> None:
    listing = create_listing()

    delete_listing(client, listing)

    assert get_as_buyer(client, f"/listings/{listing.id}").status_code == 404


@pytest.mark.parametrize(
    ("group", "expected_statuses"),
    [("current", ["active", "paused", "soldOut"]), ("drafts", ["draft"]), ("ended", ["expired"])],
)
def test_owner_lists_a_group_without_deleted_listings(
    client: FlaskClient, group: str, expected_statuses: list[str]
) -> None:
    store = create_store()
    for status in ListingStatus:
        create_listing(store, status=status)
    delete_listing(client, create_listing(store))

    response = client.get(
        f"/stores/{store.id}/listings?group={group}", headers=build_auth_headers(store.owner)
    )

    assert sorted(list_values(response, "status")) == expected_statuses
