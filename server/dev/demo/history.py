"""Replays past trading days on a shifted clock, for sales reports, ratings and relisting."""

from datetime import date, timedelta
from random import Random

import time_machine
from sqlalchemy import func, select

from dev.demo.client import ApiClient
from dev.demo.data import Json
from dev.demo.orders import place_order
from dev.demo.stores import DemoStore
from lastloaf.database import db, get_current_time
from lastloaf.listings.models import Listing
from lastloaf.stores.windows import PickupWindow, build_pickup_window

FEATURED_DAY_COUNT = 14
FEATURED_DAILY_LISTING_COUNT = 3
NO_SHOW_PROBABILITY = 0.03
STAR_WEIGHTS = {5: 14, 4: 5, 3: 1}


def list_missing_days(store: DemoStore) -> list[date]:
    """Return the past days to replay. Only the featured store catches up on later starts."""
    zone_info = store.model.zone_info
    today = get_current_time().astimezone(zone_info).date()
    latest_pickup = db.session.scalar(
        select(func.max(Listing.pickup_start)).filter_by(store_id=store.model.id)
    )
    if not store.is_featured:
        return [] if latest_pickup else [today - timedelta(days=2)]

    days = [today - timedelta(days=age) for age in range(FEATURED_DAY_COUNT, 0, -1)]
    latest_day = latest_pickup.astimezone(zone_info).date() if latest_pickup else date.min
    return [day for day in days if day > latest_day]


def choose_items(store: DemoStore, day: date) -> list[Json]:
    """Rotate through the featured store's items, so that each one is offered for relisting."""
    items = [*store.definition["listings"], *store.definition.get("previousListings", [])]
    if not store.is_featured:
        return items[:1]
    start_index = day.toordinal() * FEATURED_DAILY_LISTING_COUNT
    return [
        items[(start_index + offset) % len(items)] for offset in range(FEATURED_DAILY_LISTING_COUNT)
    ]


def replay_day(store: DemoStore, day: date, buyers: list[ApiClient]) -> None:
    random = Random(f"{store.model.name} {day}")
    window = build_pickup_window(
        store.model, day, store.model.default_pickup_start, store.model.default_pickup_end
    )
    items = choose_items(store, day)
    buyers = random.sample(buyers, random.randint(3, len(buyers)))
    for index, item in enumerate(items):
        quantities = {buyer: random.randint(1, 2) for buyer in buyers[index :: len(items)]}
        quantity_total = sum(quantities.values()) + random.randint(0, 1)
        with time_machine.travel(window.start - timedelta(hours=4)):
            listing = store.publish_listing(
                {**item, "quantityTotal": quantity_total}, window.start, window.end
            )
        for buyer, quantity in quantities.items():
            replay_order(store, buyer, (listing, quantity), window, random)


def replay_order(
    store: DemoStore, buyer: ApiClient, line: tuple[Json, int], window: PickupWindow, random: Random
) -> None:
    with time_machine.travel(window.start - timedelta(minutes=random.randint(60, 200))) as clock:
        order = place_order(buyer, line)
        order_path = f"/orders/{order['id']}"

        clock.shift(timedelta(minutes=random.randint(2, 15)))
        store.operator.post(f"{order_path}/confirm")

        clock.move_to(window.start - timedelta(minutes=random.randint(5, 20)))
        store.operator.post(f"{order_path}/mark-ready")
        if random.random() < NO_SHOW_PROBABILITY:
            return

        clock.move_to(window.start + timedelta(minutes=random.randint(1, 50)))
        store.operator.post(f"{store.path}/verify-pickup", {"code": order["pickupCode"]})
        [stars] = random.choices(list(STAR_WEIGHTS), weights=list(STAR_WEIGHTS.values()))
        buyer.post(f"{order_path}/rating", {"stars": stars})
