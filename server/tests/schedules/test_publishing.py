from collections.abc import Callable
from datetime import date, datetime

import pytest
from sqlalchemy import select
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from lastloaf.database import db
from lastloaf.listings.models import ExpiryType, Listing, ListingStatus
from lastloaf.schedules.tasks import publish_due_schedules, publish_schedule
from lastloaf.stores.models import Store, StoreStatus
from tests.concurrency import run_concurrently
from tests.listings.factories import create_listing

FRIDAY, SATURDAY, SUNDAY = "2027-03-26T14:00Z", "2027-03-27T14:00Z", "2027-03-28T13:00Z"


@pytest.fixture
def run_task_at(time_machine: TimeMachineFixture) -> Callable[..., None]:
    def run_task(*instants: str) -> None:
        for instant in instants:
            time_machine.move_to(datetime.fromisoformat(instant))
            publish_due_schedules()
        db.session.expire_all()

    return run_task


def list_copies() -> list[Listing]:
    statement = select(Listing).where(Listing.source_listing_id.is_not(None))
    return db.session.scalars(statement.order_by(Listing.pickup_start)).all()


def list_pickup_starts() -> list[str]:
    return [f"{listing.pickup_start:%a %H:%M}Z" for listing in list_copies()]


def test_due_schedule_publishes_a_copy(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None], listing: Listing
) -> None:
    post_schedule(quantity=7)

    run_task_at(FRIDAY)

    [copy] = list_copies()
    assert (copy.title, copy.quantity_left, copy.status) == (listing.title, 7, ListingStatus.ACTIVE)


def test_schedule_does_not_publish_early(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None]
) -> None:
    post_schedule()

    run_task_at("2027-03-26T13:59Z")

    assert list_copies() == []


def test_schedule_publishes_only_on_its_weekdays(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None]
) -> None:
    post_schedule(weekdays=[6])

    run_task_at(FRIDAY, SATURDAY, SUNDAY)

    assert list_pickup_starts() == ["Sat 17:00Z"]


def test_window_keeps_its_store_time_across_daylight_saving(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None]
) -> None:
    post_schedule(weekdays=[6, 7])

    run_task_at(SATURDAY, SUNDAY)

    assert list_pickup_starts() == ["Sat 17:00Z", "Sun 16:00Z"]


def test_overnight_window_ends_the_next_day(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None]
) -> None:
    post_schedule(pickupStartTime="23:30", pickupEndTime="00:30")

    run_task_at(FRIDAY)

    assert list_copies()[0].pickup_end == datetime.fromisoformat("2027-03-26T23:30Z")


def test_concurrent_tasks_publish_once(
    post_schedule: Callable[..., TestResponse], time_machine: TimeMachineFixture
) -> None:
    schedule_id = post_schedule().json["id"]
    time_machine.move_to(datetime.fromisoformat(FRIDAY))

    run_concurrently(publish_schedule, [schedule_id] * 4)

    assert len(list_copies()) == 1


def test_later_publish_time_does_not_publish_again_that_day(
    post_schedule: Callable[..., TestResponse],
    run_task_at: Callable[..., None],
    send_request: Callable[..., TestResponse],
) -> None:
    path = f"/schedules/{post_schedule().json['id']}"
    run_task_at(FRIDAY)

    send_request("PATCH", path, publishTime="16:00", pickupStartTime="18:30")
    run_task_at("2027-03-26T15:00Z")

    assert list_pickup_starts() == ["Fri 17:00Z"]


def test_skip_applies_to_one_day(
    post_schedule: Callable[..., TestResponse],
    run_task_at: Callable[..., None],
    send_request: Callable[..., TestResponse],
) -> None:
    send_request("PATCH", f"/schedules/{post_schedule().json['id']}", isSkippedToday=True)

    run_task_at(FRIDAY, SATURDAY)

    assert list_pickup_starts() == ["Sat 17:00Z"]


def test_skip_can_be_undone(
    post_schedule: Callable[..., TestResponse],
    run_task_at: Callable[..., None],
    send_request: Callable[..., TestResponse],
) -> None:
    path = f"/schedules/{post_schedule().json['id']}"
    send_request("PATCH", path, isSkippedToday=True)

    send_request("PATCH", path, isSkippedToday=False)
    run_task_at(FRIDAY)

    assert list_pickup_starts() == ["Fri 17:00Z"]


def test_closed_store_resumes_on_its_first_open_day(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None], store: Store
) -> None:
    post_schedule()
    store.closed_until = date(2027, 3, 28)
    db.session.commit()

    run_task_at(FRIDAY, SATURDAY, SUNDAY)

    assert list_pickup_starts() == ["Sun 16:00Z"]


def test_suspended_store_publishes_nothing(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None], store: Store
) -> None:
    post_schedule()
    store.status = StoreStatus.SUSPENDED
    db.session.commit()

    run_task_at(FRIDAY)

    assert list_copies() == []


@pytest.mark.parametrize(
    ("expiry_type", "expected_count"), [(ExpiryType.USE_BY, 1), (ExpiryType.BEST_BEFORE, 2)]
)
def test_only_a_use_by_date_stops_publishing(
    post_schedule: Callable[..., TestResponse],
    run_task_at: Callable[..., None],
    store: Store,
    expiry_type: ExpiryType,
    expected_count: int,
) -> None:
    listing = create_listing(store, expiry_date=date(2027, 3, 26), expiry_type=expiry_type)
    post_schedule(listingId=str(listing.id))

    run_task_at(FRIDAY, SATURDAY)

    assert len(list_copies()) == expected_count


def test_outage_publishes_only_the_window_that_is_still_open(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None]
) -> None:
    post_schedule()

    run_task_at("2027-03-30T16:10Z")

    assert list_pickup_starts() == ["Tue 16:00Z"]


def test_source_already_in_todays_window_is_not_duplicated(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None], store: Store
) -> None:
    listing = create_listing(store, pickup_start=datetime.fromisoformat("2027-03-26T17:00Z"))
    post_schedule(listingId=str(listing.id))

    run_task_at(FRIDAY, SATURDAY)

    assert list_pickup_starts() == ["Sat 17:00Z"]


def test_item_relisted_by_hand_is_not_duplicated(
    post_schedule: Callable[..., TestResponse], run_task_at: Callable[..., None], listing: Listing
) -> None:
    post_schedule()
    pickup_start = datetime.fromisoformat("2027-03-26T17:15Z")
    create_listing(listing.store, title=listing.title, pickup_start=pickup_start)

    run_task_at(FRIDAY, SATURDAY)

    assert list_pickup_starts() == ["Sat 17:00Z"]


def test_allergen_added_to_a_copy_reaches_the_next_copy(
    post_schedule: Callable[..., TestResponse],
    run_task_at: Callable[..., None],
    send_request: Callable[..., TestResponse],
) -> None:
    post_schedule()
    run_task_at(FRIDAY)
    send_request("PATCH", f"/listings/{list_copies()[0].id}", allergens=["gluten", "nuts"])

    run_task_at(SATURDAY)

    assert list_copies()[1].allergens == ["gluten", "nuts"]
