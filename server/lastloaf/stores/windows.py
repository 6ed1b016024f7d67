"""Pickup windows: wall-clock times in the store's time zone, as UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from lastloaf.database import get_current_time
from lastloaf.stores.models import Store

MIN_PICKUP_LEAD_TIME = timedelta(minutes=15)
MIN_SUGGESTED_DURATION = timedelta(minutes=15)
SUGGESTED_START_INTERVAL = timedelta(minutes=5)


class PickupWindow(NamedTuple):
    start: datetime
    end: datetime


def convert_to_utc(store: Store, local_date: date, local_time: time) -> datetime:
    """A time that daylight saving skips moves forward; a repeated one is its first occurrence."""
    return datetime.combine(local_date, local_time, store.zone_info).astimezone(UTC)


def build_pickup_window(
    store: Store, local_date: date, start_time: time, end_time: time
) -> PickupWindow:
    """Return the window that starts on `local_date`; an earlier `end_time` is on the next day."""
    end_date = local_date if end_time > start_time else local_date + timedelta(days=1)
    start = convert_to_utc(store, local_date, start_time)
    end = convert_to_utc(store, end_date, end_time)
    if end <= start:
        # Daylight saving skipped start_time and moved it past end_time: keep the duration.
        duration = datetime.combine(end_date, end_time) - datetime.combine(local_date, start_time)
        end = start + duration
    return PickupWindow(start, end)


def get_next_default_window(store: Store) -> PickupWindow:
    """Return what can still be published of the store's current or next default window."""
    earliest_start = get_earliest_suggested_start()
    # Yesterday's window may run past midnight.
    local_date = earliest_start.astimezone(store.zone_info).date() - timedelta(days=1)
    while True:
        window = build_pickup_window(
            store, local_date, store.default_pickup_start, store.default_pickup_end
        )
        if window.start >= earliest_start or window.end - earliest_start >= MIN_SUGGESTED_DURATION:
            return PickupWindow(max(window.start, earliest_start), window.end)
        local_date += timedelta(days=1)


def get_earliest_suggested_start() -> datetime:
    """Return a round time that stays valid for one interval, which leaves time to submit."""
    start = get_current_time() + MIN_PICKUP_LEAD_TIME + 2 * SUGGESTED_START_INTERVAL
    start_of_hour = start.replace(minute=0, second=0, microsecond=0)
    return start - (start - start_of_hour) % SUGGESTED_START_INTERVAL
