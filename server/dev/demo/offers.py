"""Keeps every demo item on sale at whatever hour the demo starts."""

from datetime import timedelta
from random import Random

import time_machine

from dev.demo.data import Json
from dev.demo.stores import DemoStore
from lastloaf.database import get_current_time
from lastloaf.listings.queries import is_on_sale

HALF_HOUR = timedelta(minutes=30)
MIN_REMAINING_TIME = timedelta(hours=1)


def refresh_offers(store: DemoStore) -> list[Json]:
    """Publish each item that is not on sale for another hour, and return the new listings."""
    now = get_current_time()
    random = Random(store.model.name)
    # Some windows are already open, for the "collect now" filter.
    start_offset = HALF_HOUR * (3 if store.is_featured else random.choice([0, 0, 2, 3, 4]))
    start = now.replace(minute=now.minute // 30 * 30, second=0, microsecond=0) + start_offset
    end = start + timedelta(hours=random.randint(3, 4))

    listings = []
    for item in store.definition["listings"]:
        previous_listing = store.find_latest_listing(item["title"])
        is_previous_on_sale = previous_listing is not None and is_on_sale(previous_listing)
        if is_previous_on_sale and previous_listing.available_until > now + MIN_REMAINING_TIME:
            continue
        # A window must be published at least 15 minutes before it opens.
        with time_machine.travel(min(now, start - HALF_HOUR)):
            listings.append(store.publish_listing(item, start, end))
        if is_previous_on_sale:
            store.operator.send("DELETE", f"/listings/{previous_listing.id}")
    return listings
