from collections import Counter

import pytest

from lastloaf.listings.models import Listing, ListingStatus
from tests.listings.factories import create_listing
from tests.live.client import DeferredRequest, LiveClient
from tests.live.synchronization import (
    list_status_codes,
    run_race,
    run_simultaneously,
    wait_for_outbox,
)
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import create_charged_order, create_paid_order
from tests.orders.helpers import list_processor_refund_amounts, post_cancel, post_sync


@pytest.mark.parametrize(
    ("buyer_count", "quantity", "paid_count", "quantity_left"), [(50, 1, 5, 0), (10, 2, 2, 1)]
)
def test_last_five_units_are_sold_once_and_the_other_buyers_refunded(
    live_client: LiveClient, buyer_count: int, quantity: int, paid_count: int, quantity_left: int
) -> None:
    listing = create_listing(quantity_total=5, price_cents=400)
    orders = [create_charged_order({listing: quantity}) for _ in range(buyer_count)]

    responses = run_simultaneously([post_sync(live_client, order) for order in orders])

    assert set(list_status_codes(responses)) == {200}
    wait_for_outbox()
    assert Counter(
        (order.status, sum(list_processor_refund_amounts(order))) for order in orders
    ) == {("paid", 0): paid_count, ("cancelled", 400 * quantity): buyer_count - paid_count}
    assert listing.quantity_left == quantity_left


def test_opposite_carts_do_not_deadlock(live_client: LiveClient) -> None:
    bread = create_listing(quantity_total=2)
    cake = create_listing(bread.store, quantity_total=2)
    orders = [create_charged_order({bread: 1, cake: 1}), create_charged_order({cake: 1, bread: 1})]

    # Locking in cart order, the second would hold `cake` while the first is given `bread`.
    responses = run_race(bread, *[post_sync(live_client, order) for order in orders])

    assert list_status_codes(responses) == [200, 200]
    assert (bread.quantity_left, cake.quantity_left) == (0, 0)


def test_repeated_success_events_pay_an_order_once(live_client: LiveClient) -> None:
    listing = create_listing(quantity_total=5)
    order = create_charged_order({listing: 1})

    run_simultaneously(
        [post_sync(live_client, order), *[live_client.post_success_event(order)] * 50]
    )

    assert listing.quantity_left == 4
    assert list_notification_kinds(order.store.owner) == ["newOrder"]


def edit_quantity(
    live_client: LiveClient, listing: Listing, quantity_total: int
) -> DeferredRequest:
    path = f"/listings/{listing.id}"
    return live_client.patch(path, listing.store.owner, quantityTotal=quantity_total)


def test_quantity_edit_keeps_a_sale_that_came_first(live_client: LiveClient) -> None:
    listing = create_listing(quantity_total=5)
    order = create_charged_order({listing: 2})

    run_race(listing, post_sync(live_client, order), edit_quantity(live_client, listing, 8))

    assert (order.status, listing.quantity_total, listing.quantity_left) == ("paid", 8, 6)


def test_quantity_edit_cannot_go_below_a_sale_that_came_first(live_client: LiveClient) -> None:
    listing = create_listing(quantity_total=5)
    order = create_charged_order({listing: 2})

    _, edit = run_race(
        listing, post_sync(live_client, order), edit_quantity(live_client, listing, 1)
    )

    assert edit.json()["fields"] == {"quantityTotal": "belowQuantitySold"}


def test_sale_is_refunded_when_a_quantity_edit_came_first(live_client: LiveClient) -> None:
    listing = create_listing(quantity_total=5)
    order = create_charged_order({listing: 2})

    run_race(listing, edit_quantity(live_client, listing, 1), post_sync(live_client, order))

    assert (order.cancel_reason, listing.quantity_left) == ("soldOut", 1)


def test_cancellation_restocks_a_listing_that_a_sale_just_emptied(live_client: LiveClient) -> None:
    listing = create_listing(quantity_total=2)
    new_order = create_charged_order({listing: 1})
    paid_order = create_paid_order(listing)

    run_race(listing, post_sync(live_client, new_order), post_cancel(live_client, paid_order))

    assert (listing.status, listing.quantity_left) == (ListingStatus.ACTIVE, 1)
