from collections.abc import Callable
from datetime import date
from typing import Any

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.database import db
from lastloaf.listings.models import ExpiryType, Listing
from lastloaf.stores.models import Store, StoreStatus
from tests.accounts.factories import build_auth_headers, create_user
from tests.listings.factories import create_listing


@pytest.fixture
def list_schedules(
    send_request: Callable[..., TestResponse], store: Store
) -> Callable[[], list[dict[str, Any]]]:
    return lambda: send_request("GET", f"/stores/{store.id}/schedules").json["items"]


def test_created_schedule_is_listed(
    post_schedule: Callable[..., TestResponse], list_schedules: Callable[[], list[dict[str, Any]]]
) -> None:
    schedule = post_schedule().json

    assert list_schedules() == [schedule]


def test_weekdays_are_sorted_and_distinct(post_schedule: Callable[..., TestResponse]) -> None:
    assert post_schedule(weekdays=[5, 1, 5]).json["weekdays"] == [1, 5]


@pytest.mark.parametrize(
    ("changes", "expected_time"),
    [
        ({}, "2027-03-26T14:00:00Z"),
        ({"publishTime": "08:00"}, "2027-03-27T07:00:00Z"),
        ({"weekdays": [1]}, "2027-03-29T13:00:00Z"),
        ({"weekdays": [7], "publishTime": "02:30"}, "2027-03-28T01:30:00Z"),
    ],
)
def test_next_publish_time_is_in_store_time(
    post_schedule: Callable[..., TestResponse], changes: dict[str, Any], expected_time: str
) -> None:
    assert post_schedule(**changes).json["nextPublishAt"] == expected_time


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"publishTime": "17:46"}, {"publishTime": "publishTooLate"}),
        ({"pickupEndTime": "18:00"}, {"pickupEndTime": "pickupEndNotAfterStart"}),
        ({"weekdays": []}, {"weekdays": "required"}),
        ({"weekdays": [0]}, {"weekdays": "outOfRange"}),
        ({"quantity": 1000}, {"quantity": "outOfRange"}),
        ({"publishTime": "25:00"}, {"publishTime": "invalid"}),
    ],
)
def test_invalid_schedule_names_its_field(
    post_schedule: Callable[..., TestResponse],
    changes: dict[str, Any],
    expected_fields: dict[str, str],
) -> None:
    assert post_schedule(**changes).json["fields"] == expected_fields


def test_update_is_validated_against_the_stored_times(
    post_schedule: Callable[..., TestResponse], send_request: Callable[..., TestResponse]
) -> None:
    path = f"/schedules/{post_schedule().json['id']}"

    response = send_request("PATCH", path, pickupStartTime="15:10")

    assert response.json["fields"] == {"publishTime": "publishTooLate"}


def test_skipping_today_moves_the_next_publish_time(
    post_schedule: Callable[..., TestResponse], send_request: Callable[..., TestResponse]
) -> None:
    path = f"/schedules/{post_schedule().json['id']}"

    schedule = send_request("PATCH", path, isSkippedToday=True).json

    assert (schedule["isSkippedToday"], schedule["nextPublishAt"]) == (True, "2027-03-27T14:00:00Z")


def test_closure_moves_the_next_publish_time(
    post_schedule: Callable[..., TestResponse],
    send_request: Callable[..., TestResponse],
    list_schedules: Callable[[], list[dict[str, Any]]],
    store: Store,
) -> None:
    post_schedule()

    send_request("PATCH", f"/stores/{store.id}", closedUntil="2027-04-02")

    assert list_schedules()[0]["nextPublishAt"] == "2027-04-02T13:00:00Z"


def test_schedule_past_the_use_by_date_has_no_next_publish_time(
    post_schedule: Callable[..., TestResponse], store: Store
) -> None:
    listing = create_listing(store, expiry_date=date(2027, 3, 26), expiry_type=ExpiryType.USE_BY)

    assert post_schedule(listingId=str(listing.id), weekdays=[6]).json["nextPublishAt"] is None


def test_deleted_schedule_is_not_listed(
    post_schedule: Callable[..., TestResponse],
    send_request: Callable[..., TestResponse],
    list_schedules: Callable[[], list[dict[str, Any]]],
) -> None:
    send_request("DELETE", f"/schedules/{post_schedule().json['id']}")

    assert list_schedules() == []


def test_deleting_the_listing_deletes_its_schedule(
    post_schedule: Callable[..., TestResponse],
    send_request: Callable[..., TestResponse],
    list_schedules: Callable[[], list[dict[str, Any]]],
    listing: Listing,
) -> None:
    post_schedule()

    send_request("DELETE", f"/listings/{listing.id}")

    assert list_schedules() == []


def test_another_stores_listing_cannot_be_scheduled(
    post_schedule: Callable[..., TestResponse],
) -> None:
    assert post_schedule(listingId=str(create_listing().id)).status_code == 404


def test_draft_store_cannot_create_a_schedule(
    post_schedule: Callable[..., TestResponse], store: Store
) -> None:
    store.status = StoreStatus.DRAFT
    db.session.commit()

    assert post_schedule().json["code"] == "storeNotActive"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_user_cannot_change_a_schedule(
    client: FlaskClient, post_schedule: Callable[..., TestResponse], method: str
) -> None:
    path = f"/schedules/{post_schedule().json['id']}"

    response = client.open(path, method=method, json={}, headers=build_auth_headers(create_user()))

    assert response.status_code == 404
