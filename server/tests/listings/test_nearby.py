from datetime import timedelta
from math import degrees
from random import Random
from typing import Any

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from lastloaf.database import get_current_time
from lastloaf.geo.points import EARTH_RADIUS_KM, Point
from lastloaf.listings.models import Category, ListingStatus
from lastloaf.listings.ring_search import get_rounded_distance_km
from lastloaf.listings.schemas import ListingSummarySchema
from lastloaf.stores.models import Store, StoreStatus
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.listings.helpers import get_as_buyer, get_nearby, patch_listing
from tests.responses import list_values
from tests.stores.factories import SAN_FRANCISCO, create_store


def create_store_at(distance_km: float, **columns: Any) -> Store:
    lat = SAN_FRANCISCO["lat"] + degrees(distance_km / EARTH_RADIUS_KM)
    return create_store(lat=lat, **columns)


def list_all_ids(client: FlaskClient, **query: float) -> list[str]:
    response = get_nearby(client, **query)
    listing_ids = list_values(response, "id")
    while cursor := response.json["nextCursor"]:
        response = get_nearby(client, **query, cursor=cursor)
        listing_ids += list_values(response, "id")
    return listing_ids


def test_no_offers_give_an_empty_page(client: FlaskClient) -> None:
    assert get_nearby(client).json == {"items": [], "nextCursor": None}


def test_nearer_offer_comes_first(client: FlaskClient) -> None:
    create_listing(create_store_at(2.4))
    create_listing(create_store_at(0.8))

    assert list_values(get_nearby(client), "distanceKm") == [0.8, 2.4]


def test_equal_rounded_distances_are_ordered_by_pickup_start(client: FlaskClient) -> None:
    now = get_current_time()
    create_listing(create_store_at(0.76), title="Later", pickup_start=now + timedelta(hours=2))
    create_listing(create_store_at(0.84), title="Earlier", pickup_start=now + timedelta(hours=1))

    assert list_values(get_nearby(client), "title") == ["Earlier", "Later"]


@pytest.mark.parametrize(("distance_km", "expected_distances"), [(1.049, [1.0]), (1.051, [])])
def test_radius_applies_to_the_rounded_distance(
    client: FlaskClient, distance_km: float, expected_distances: list[float]
) -> None:
    create_listing(create_store_at(distance_km))

    assert list_values(get_nearby(client, radiusKm=1), "distanceKm") == expected_distances


def test_item_matches_the_summary_schema(client: FlaskClient) -> None:
    listing = create_listing()

    item = get_nearby(client).json["items"][0]

    assert item == ListingSummarySchema().dump(listing) | {"distanceKm": 0}


@pytest.mark.parametrize("status", sorted(set(ListingStatus) - {ListingStatus.ACTIVE}))
def test_listing_that_is_not_active_is_hidden(client: FlaskClient, status: ListingStatus) -> None:
    create_listing(status=status)

    assert get_nearby(client).json["items"] == []


def test_ended_offer_is_hidden_before_the_expiry_task_runs(
    client: FlaskClient, time_machine: TimeMachineFixture
) -> None:
    time_machine.move_to(create_listing().available_until)

    assert get_nearby(client).json["items"] == []


def test_suspended_store_is_hidden(client: FlaskClient) -> None:
    create_listing(create_store(status=StoreStatus.SUSPENDED))

    assert get_nearby(client).json["items"] == []


@pytest.mark.parametrize(
    "center",
    [
        Point(**SAN_FRANCISCO),
        Point(-16.8, 179.99),
        Point(65, -180),
        Point(89.95, 10),
        Point(-90, 0),
    ],
    ids=["city", "east of 179", "antimeridian", "near the north pole", "south pole"],
)
def test_pages_match_a_full_sort(client: FlaskClient, center: Point) -> None:
    random = Random(1)
    lng_spread = 180 if abs(center.lat) > 89 else 0.25
    sort_keys = []
    for _ in range(20):
        store = create_store(
            lat=random.uniform(max(center.lat - 0.2, -90), min(center.lat + 0.2, 90)),
            lng=(center.lng + random.uniform(-lng_spread, lng_spread) + 180) % 360 - 180,
        )
        distance_km = get_rounded_distance_km(center, store.point)
        for listing in (create_listing(store), create_listing(store)):
            sort_keys.append((distance_km, listing.pickup_start, str(listing.id)))

    listing_ids = list_all_ids(client, lat=center.lat, lng=center.lng, limit=3)

    assert listing_ids == [key[2] for key in sorted(sort_keys) if key[0] <= 25]


def test_category_filter_keeps_that_category(client: FlaskClient) -> None:
    create_listing(category=Category.BAKERY)
    create_listing(category=Category.DRINKS)

    assert list_values(get_nearby(client, category="drinks"), "category") == ["drinks"]


def test_collect_now_keeps_open_windows(client: FlaskClient) -> None:
    create_listing(title="Later")
    create_listing(title="Open", pickup_start=get_current_time() - timedelta(minutes=5))

    assert list_values(get_nearby(client, collectNow="true"), "title") == ["Open"]


@pytest.mark.parametrize(
    ("query", "expected_count"),
    [
        ("CREME BRULEE", 1),
        ("  brûlée   crème ", 1),
        ("jo\N{RIGHT SINGLE QUOTATION MARK}s cafe", 1),
        ("jos", 1),
        ("gluten free", 1),
        ("GL", 1),
        ("ulee", 1),
        ("50%", 1),
        ("", 1),
        ("cr%me", 0),
        ("cr_me", 0),
        ("\\", 0),
        ("creme sushi", 0),
    ],
)
def test_search_matches_words_of_the_title_and_store_name(
    client: FlaskClient, query: str, expected_count: int
) -> None:
    create_listing(create_store(name="Jo's Café"), title="Gluten-free crème brûlée, 50% off")

    assert len(get_nearby(client, query=query).json["items"]) == expected_count


def test_search_follows_an_edited_title(client: FlaskClient) -> None:
    patch_listing(client, create_listing(), title="Bagels")

    assert list_values(get_nearby(client, query="bagel"), "title") == ["Bagels"]


@pytest.mark.parametrize(
    ("changes", "query"),
    [
        ({"name": "Harbour Deli"}, {"query": "harbour"}),
        ({"address": "Metz", "point": {"lat": 49.12, "lng": 6.18}}, {"lat": 49.12, "lng": 6.18}),
    ],
)
def test_offers_follow_an_edited_store(
    client: FlaskClient, changes: dict[str, Any], query: dict[str, Any]
) -> None:
    store = create_store(lat=48.853, lng=2.349, country_code="FR", currency="EUR")
    create_listing(store)

    client.patch(f"/stores/{store.id}", json=changes, headers=build_auth_headers(store.owner))

    response = get_nearby(client, **{"lat": 48.853, "lng": 2.349} | query)
    assert list_values(response, "distanceKm") == [0]


@pytest.mark.parametrize("path", ["/listings", "/stores/{id}/offers"])
def test_allergen_filter_keeps_only_offers_declared_free(client: FlaskClient, path: str) -> None:
    store = create_store()
    create_listing(store, title="Contains", allergens=["milk"])
    create_listing(store, title="May contain", allergens=[], may_contain_allergens=["nuts"])
    create_listing(store, title="Undeclared", allergens=None)
    create_listing(store, title="Free", allergens=["gluten"])

    response = get_as_buyer(
        client, path.format(id=store.id), **SAN_FRANCISCO, excludedAllergens="milk,nuts"
    )

    assert list_values(response, "title") == ["Free"]


@pytest.mark.parametrize(
    "query",
    [{"lat": "nan"}, {"lng": 181}, {"radiusKm": 26}, {"limit": 101}, {"excludedAllergens": "dust"}],
)
def test_invalid_parameter_is_named(client: FlaskClient, query: dict[str, Any]) -> None:
    assert get_nearby(client, **query).json["fields"].keys() == query.keys()


def test_invalid_cursor_is_refused(client: FlaskClient) -> None:
    assert get_nearby(client, cursor="abc").json["code"] == "invalidCursor"
