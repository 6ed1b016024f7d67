from collections.abc import Iterable
from datetime import UTC, date, datetime, time, timedelta
from typing import Any

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from lastloaf.database import get_current_time
from lastloaf.listings.models import ExpiryType, Listing, ListingStatus
from lastloaf.stores.models import Store, StoreStatus
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.listings.helpers import get_nearby
from tests.responses import list_values
from tests.stores.factories import create_store

WINDOW = {"pickupStart": "2027-03-28T16:00:00Z", "pickupEnd": "2027-03-28T17:00:00Z"}


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(datetime(2027, 3, 28, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def store() -> Store:
    return create_store(time_zone="Europe/Berlin", default_pickup_start=time(18))


def create_expired_listing(store: Store, age_days: int = 1, **columns: Any) -> Listing:
    pickup_start = get_current_time() - timedelta(days=age_days)
    return create_listing(store, status=ListingStatus.EXPIRED, pickup_start=pickup_start, **columns)


def get_suggestions(client: FlaskClient, store: Store) -> TestResponse:
    headers = build_auth_headers(store.owner)
    return client.get(f"/stores/{store.id}/relist-suggestions", headers=headers)


def post_relist(
    client: FlaskClient, store: Store, listings: Iterable[Listing], **overrides: Any
) -> TestResponse:
    items = [{"listingId": str(listing.id), "quantity": 3} for listing in listings]
    body = {"items": items} | WINDOW | overrides
    headers = build_auth_headers(store.owner)
    return client.post(f"/stores/{store.id}/relist", json=body, headers=headers)


def test_suggestion_is_the_latest_listing_of_its_title(client: FlaskClient, store: Store) -> None:
    latest_listing = create_expired_listing(store, age_days=1)
    create_expired_listing(store, age_days=2)

    assert list_values(get_suggestions(client, store), "id") == [str(latest_listing.id)]


def test_title_on_sale_is_not_suggested(client: FlaskClient, store: Store) -> None:
    create_expired_listing(store)
    create_listing(store)

    assert get_suggestions(client, store).json["items"] == []


def test_draft_and_deleted_listings_are_not_suggested(client: FlaskClient, store: Store) -> None:
    create_listing(store, status=ListingStatus.DRAFT)
    create_expired_listing(store, deleted_at=get_current_time())

    assert get_suggestions(client, store).json["items"] == []


def test_suggested_window_follows_daylight_saving(client: FlaskClient, store: Store) -> None:
    assert WINDOW.items() <= get_suggestions(client, store).json.items()


def test_relisting_copies_the_listing_into_the_window(client: FlaskClient, store: Store) -> None:
    source = create_expired_listing(store, allergens=["gluten"], quantity_left=0)

    listing = post_relist(client, store, [source]).json["items"][0]

    expected_values = {"status": "active", "quantityLeft": 3, "allergens": ["gluten"]} | WINDOW
    assert expected_values.items() <= listing.items()


def test_relisting_is_announced(
    client: FlaskClient, store: Store, announced_reasons: list[str]
) -> None:
    post_relist(client, store, [create_expired_listing(store)])

    assert announced_reasons == ["newOffer"]


def test_repeated_request_returns_the_same_listings(
    client: FlaskClient, store: Store, time_machine: TimeMachineFixture
) -> None:
    source = create_expired_listing(store)
    first_response = post_relist(client, store, [source])
    time_machine.shift(timedelta(hours=4))

    assert list_values(post_relist(client, store, [source]), "id") == list_values(
        first_response, "id"
    )


def test_passed_use_by_date_names_the_listing(client: FlaskClient, store: Store) -> None:
    source = create_expired_listing(
        store, expiry_date=date(2027, 3, 27), expiry_type=ExpiryType.USE_BY
    )

    response = post_relist(client, store, [create_expired_listing(store), source])

    assert (response.status_code, response.json["details"]) == (
        409,
        {"listingIds": [str(source.id)]},
    )


def test_listing_of_another_store_publishes_nothing(client: FlaskClient, store: Store) -> None:
    response = post_relist(client, store, map(create_expired_listing, [store, create_store()]))

    assert (response.status_code, get_nearby(client).json["items"]) == (404, [])


def test_suspended_store_cannot_relist(client: FlaskClient) -> None:
    store = create_store(status=StoreStatus.SUSPENDED)

    assert (
        post_relist(client, store, [create_expired_listing(store)]).json["code"] == "storeNotActive"
    )


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"pickupStart": "2027-03-28T12:10:00Z"}, {"pickupStart": "pickupTooSoon"}),
        ({"pickupEnd": "2027-03-28T15:00:00Z"}, {"pickupEnd": "pickupEndNotAfterStart"}),
        ({"items": []}, {"items": "required"}),
        ({"items": [None, 1]}, {"items": "invalid"}),
    ],
)
def test_invalid_request_names_the_field(
    client: FlaskClient, store: Store, overrides: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    response = post_relist(client, store, [create_expired_listing(store)], **overrides)

    assert response.json["fields"] == expected_fields


def test_repeated_listing_id_is_refused(client: FlaskClient, store: Store) -> None:
    response = post_relist(client, store, [create_expired_listing(store)] * 2)

    assert response.json["fields"] == {"items": "invalid"}
