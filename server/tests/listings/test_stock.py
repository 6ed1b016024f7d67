from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy.exc import IntegrityError
from time_machine import TimeMachineFixture

from lastloaf.database import db
from lastloaf.listings.expiry import expire_listings
from lastloaf.listings.models import ListingStatus
from lastloaf.listings.stock import decrement_stock, restore_stock
from lastloaf.stores.models import StoreStatus
from tests.concurrency import run_concurrently
from tests.listings.factories import create_listing
from tests.stores.factories import create_store


@pytest.mark.parametrize(
    ("quantity", "expected_state"),
    [(2, (3, ListingStatus.ACTIVE)), (5, (0, ListingStatus.SOLD_OUT))],
)
def test_decrement_takes_the_quantity(
    quantity: int, expected_state: tuple[int, ListingStatus]
) -> None:
    listing = create_listing(quantity_total=5)

    decrement_stock({listing.id: quantity})

    assert (listing.quantity_left, listing.status) == expected_state


def test_decrement_takes_all_lines_or_none() -> None:
    first, second = sorted([create_listing(), create_listing()], key=lambda listing: listing.id)

    is_taken = decrement_stock({first.id: 1, second.id: 6})

    assert (is_taken, first.quantity_left, second.quantity_left) == (False, 5, 5)


@pytest.mark.parametrize("status", [ListingStatus.DRAFT, ListingStatus.PAUSED])
def test_decrement_refuses_a_listing_that_is_not_active(status: ListingStatus) -> None:
    assert not decrement_stock({create_listing(status=status).id: 1})


def test_decrement_refuses_an_ended_offer(time_machine: TimeMachineFixture) -> None:
    listing = create_listing()
    time_machine.move_to(listing.available_until)

    assert not decrement_stock({listing.id: 1})


def test_decrement_refuses_a_suspended_store() -> None:
    listing = create_listing(create_store(status=StoreStatus.SUSPENDED))

    assert not decrement_stock({listing.id: 1})


def test_concurrent_opposite_carts_take_exactly_the_stock() -> None:
    listing_ids = [create_listing(quantity_total=5).id for _ in range(2)]

    def take_cart(cart: list[UUID]) -> bool:
        is_taken = decrement_stock(dict.fromkeys(cart, 1))
        db.session.commit()
        return is_taken

    results = run_concurrently(take_cart, [listing_ids, listing_ids[::-1]] * 10)

    assert results.count(True) == 5


def test_database_refuses_negative_stock() -> None:
    create_listing().quantity_left = -1

    with pytest.raises(IntegrityError, match="ck_listings_quantity_left"):
        db.session.commit()


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (ListingStatus.SOLD_OUT, ListingStatus.ACTIVE),
        (ListingStatus.PAUSED, ListingStatus.PAUSED),
        (ListingStatus.EXPIRED, ListingStatus.EXPIRED),
    ],
)
def test_restore_reactivates_only_a_sold_out_listing(
    status: ListingStatus, expected_status: ListingStatus
) -> None:
    listing = create_listing(status=status, quantity_left=0)

    restore_stock({listing.id: 2})

    assert (listing.quantity_left, listing.status) == (2, expected_status)


def test_restore_does_not_reactivate_an_ended_offer(time_machine: TimeMachineFixture) -> None:
    listing = create_listing(status=ListingStatus.SOLD_OUT, quantity_left=0)
    time_machine.move_to(listing.available_until)

    restore_stock({listing.id: 1})

    assert listing.status is ListingStatus.SOLD_OUT


def test_reactivation_is_announced_as_a_restock(announced_reasons: list[str]) -> None:
    restore_stock({create_listing(status=ListingStatus.SOLD_OUT, quantity_left=0).id: 1})

    assert announced_reasons == ["restock"]


@pytest.mark.parametrize(
    ("status", "seconds_after_end", "expected_status"),
    [
        (ListingStatus.ACTIVE, -1, ListingStatus.ACTIVE),
        (ListingStatus.ACTIVE, 0, ListingStatus.EXPIRED),
        (ListingStatus.PAUSED, 0, ListingStatus.EXPIRED),
        (ListingStatus.SOLD_OUT, 0, ListingStatus.EXPIRED),
        (ListingStatus.DRAFT, 0, ListingStatus.DRAFT),
    ],
)
def test_published_listing_expires_at_available_until(
    time_machine: TimeMachineFixture,
    status: ListingStatus,
    seconds_after_end: int,
    expected_status: ListingStatus,
) -> None:
    listing = create_listing(status=status)
    time_machine.move_to(listing.available_until + timedelta(seconds=seconds_after_end), tick=False)

    expire_listings()

    db.session.refresh(listing)
    assert listing.status is expected_status
