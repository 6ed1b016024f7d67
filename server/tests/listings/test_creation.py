from datetime import UTC, datetime
from typing import Any

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from lastloaf.stores.models import StoreStatus
from tests.listings.helpers import post_listing
from tests.responses import get_error
from tests.stores.factories import create_store

WINDOW = {"pickupStart": "2027-06-01T17:00:00Z", "pickupEnd": "2027-06-01T19:00:00Z"}


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(datetime(2027, 6, 1, 12, tzinfo=UTC), tick=False)


def test_new_listing_has_defaults(client: FlaskClient) -> None:
    listing = post_listing(client, create_store(), **WINDOW).json

    expected_values = {
        "quantityLeft": 5,
        "availableUntil": WINDOW["pickupEnd"],
        "currency": "USD",
        "allergens": None,
        "photoUrls": [],
        "cardPhotoUrl": None,
        "distanceKm": None,
    }
    assert expected_values.items() <= listing.items()


@pytest.mark.parametrize(
    ("original_price_cents", "price_cents", "expected_percent"),
    [(1000, 400, 60), (200, 175, 13), (300, 200, 33)],
)
def test_percent_saved_rounds_half_up(
    client: FlaskClient, original_price_cents: int, price_cents: int, expected_percent: int
) -> None:
    response = post_listing(
        client, create_store(), originalPriceCents=original_price_cents, priceCents=price_cents
    )

    assert response.json["percentSaved"] == expected_percent


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"title": " ab "}, {"title": "tooShort"}),
        ({"description": "x" * 501}, {"description": "tooLong"}),
        ({"originalPriceCents": 400, "priceCents": 500}, {"priceCents": "priceNotBelowOriginal"}),
        ({"priceCents": 1000}, {"priceCents": "priceNotBelowOriginal"}),
        ({"priceCents": 0}, {"priceCents": "outOfRange"}),
        ({"priceCents": 4.5}, {"priceCents": "invalid"}),
        ({"quantityTotal": 0}, {"quantityTotal": "outOfRange"}),
        ({"quantityTotal": 1000}, {"quantityTotal": "outOfRange"}),
        ({"pickupStart": "2027-06-01T12:14:59Z"}, {"pickupStart": "pickupTooSoon"}),
        ({"pickupEnd": WINDOW["pickupStart"]}, {"pickupEnd": "pickupEndNotAfterStart"}),
        ({"availableUntil": "2027-06-01T19:01Z"}, {"availableUntil": "availableAfterPickupEnd"}),
        ({"availableUntil": "2027-06-01T11:00Z"}, {"availableUntil": "availableUntilPassed"}),
        ({"expiryDate": "2027-06-02"}, {"expiryType": "required"}),
        ({"expiryDate": "2027-05-31", "expiryType": "useBy"}, {"pickupEnd": "pickupAfterUseBy"}),
        ({"allergens": ["pollen"]}, {"allergens": "invalid"}),
        ({"photoUrls": ["https://example.com/a.jpg"]}, {"photoUrls": "unknownPhoto"}),
    ],
)
def test_invalid_listing_names_the_field(
    client: FlaskClient, overrides: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    response = post_listing(client, create_store(), **WINDOW | overrides)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


@pytest.mark.parametrize(
    "overrides",
    [
        {"pickupStart": "2027-06-01T12:15:00Z"},
        {"pickupStart": "2027-06-01T11:00:00Z", "status": "draft"},
        {"expiryDate": "2027-05-31", "expiryType": "bestBefore"},
        {"expiryDate": "2027-06-01", "expiryType": "useBy", "pickupEnd": "2027-06-02T07:00Z"},
    ],
    ids=["15 minutes ahead", "past draft", "past best-before", "until local midnight of use-by"],
)
def test_listing_at_the_edge_of_a_rule_is_accepted(
    client: FlaskClient, overrides: dict[str, Any]
) -> None:
    assert post_listing(client, create_store(), **WINDOW | overrides).status_code == 201


@pytest.mark.parametrize("store_status", [StoreStatus.DRAFT, StoreStatus.SUSPENDED])
def test_inactive_store_cannot_publish(client: FlaskClient, store_status: StoreStatus) -> None:
    response = post_listing(client, create_store(status=store_status))

    assert get_error(response) == (409, "storeNotActive")


def test_store_without_payouts_can_save_a_draft(client: FlaskClient) -> None:
    store = create_store(status=StoreStatus.DRAFT)

    assert post_listing(client, store, status="draft").json["status"] == "draft"


@pytest.mark.parametrize("status", ["paused", "soldOut", "expired"])
def test_listing_starts_as_draft_or_active_only(client: FlaskClient, status: str) -> None:
    response = post_listing(client, create_store(), status=status)

    assert response.json["code"] == "invalidListingStatus"


def test_each_allergen_is_declared_once(client: FlaskClient) -> None:
    listing = post_listing(
        client, create_store(), allergens=["milk", "milk"], mayContainAllergens=["milk", "nuts"]
    ).json

    assert (listing["allergens"], listing["mayContainAllergens"]) == (["milk"], ["nuts"])


@pytest.mark.parametrize(("status", "expected_reasons"), [("active", ["newOffer"]), ("draft", [])])
def test_only_a_published_listing_is_announced(
    client: FlaskClient, announced_reasons: list[str], status: str, expected_reasons: list[str]
) -> None:
    post_listing(client, create_store(), status=status)

    assert announced_reasons == expected_reasons
