from typing import Any

import pytest
from flask.testing import FlaskClient

from lastloaf.listings.models import ListingStatus
from lastloaf.stores.models import StoreStatus
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.listings.helpers import get_as_buyer
from tests.responses import list_values
from tests.stores.factories import SAN_FRANCISCO, create_store

ONE_KM_NORTH = {"lat": SAN_FRANCISCO["lat"] + 0.009, "lng": SAN_FRANCISCO["lng"]}


@pytest.mark.parametrize(("query", "expected_distance_km"), [(ONE_KM_NORTH, 1.0), ({}, None)])
def test_listing_has_a_distance_when_given_a_point(
    client: FlaskClient, query: dict[str, Any], expected_distance_km: float | None
) -> None:
    response = get_as_buyer(client, f"/listings/{create_listing().id}", **query)

    assert response.json["distanceKm"] == expected_distance_km


def test_latitude_alone_is_refused(client: FlaskClient) -> None:
    response = get_as_buyer(client, f"/listings/{create_listing().id}", lat=37)

    assert response.json["fields"] == {"lng": "required"}


@pytest.mark.parametrize(
    ("status", "expected_status_code"), [(ListingStatus.DRAFT, 404), (ListingStatus.EXPIRED, 200)]
)
def test_buyer_sees_any_listing_except_a_draft(
    client: FlaskClient, status: ListingStatus, expected_status_code: int
) -> None:
    response = get_as_buyer(client, f"/listings/{create_listing(status=status).id}")

    assert response.status_code == expected_status_code


def test_owner_sees_a_draft(client: FlaskClient) -> None:
    listing = create_listing(status=ListingStatus.DRAFT)

    response = client.get(
        f"/listings/{listing.id}", headers=build_auth_headers(listing.store.owner)
    )

    assert response.status_code == 200


def test_store_offers_are_its_listings_on_sale(client: FlaskClient) -> None:
    listing = create_listing()
    create_listing(listing.store, status=ListingStatus.PAUSED)
    create_listing()

    response = get_as_buyer(client, f"/stores/{listing.store_id}/offers")

    assert list_values(response, "id") == [str(listing.id)]


def test_store_offers_continue_after_the_cursor(client: FlaskClient) -> None:
    store = create_store()
    create_listing(store, title="First")
    create_listing(store, title="Second")
    path = f"/stores/{store.id}/offers"

    cursor = get_as_buyer(client, path, limit=1).json["nextCursor"]

    assert list_values(get_as_buyer(client, path, cursor=cursor), "title") == ["Second"]


def test_map_counts_offers_nearest_store_first(client: FlaskClient) -> None:
    far_store = create_store(**ONE_KM_NORTH)
    create_listing(far_store)
    create_listing(far_store)
    create_listing(create_store())

    response = get_as_buyer(client, "/map/stores", **SAN_FRANCISCO, radiusKm=5)

    assert list_values(response, "listingCount") == [1, 2]


def test_map_omits_stores_without_offers(client: FlaskClient) -> None:
    create_listing(status=ListingStatus.PAUSED)
    create_listing(create_store(status=StoreStatus.SUSPENDED))

    assert get_as_buyer(client, "/map/stores", **SAN_FRANCISCO).json["items"] == []
