"""When a schedule occurs, and whether an occurrence publishes."""

from datetime import date, datetime, timedelta

from lastloaf.database import get_current_time
from lastloaf.listings.rules import ends_after_use_by
from lastloaf.schedules.models import Schedule
from lastloaf.stores.models import Store, StoreStatus
from lastloaf.stores.windows import PickupWindow, build_pickup_window, convert_to_utc

ONE_DAY = timedelta(days=1)


def get_store_date(store: Store) -> date:
    return get_current_time().astimezone(store.zone_info).date()


def is_skipped_today(schedule: Schedule) -> bool:
    return schedule.skipped_date == get_store_date(schedule.store)


def find_occurrence_date(schedule: Schedule, earliest_date: date) -> date:
    day_count = min((weekday - earliest_date.isoweekday()) % 7 for weekday in schedule.weekdays)
    return earliest_date + timedelta(days=day_count)


def build_occurrence_window(schedule: Schedule, local_date: date) -> PickupWindow:
    return build_pickup_window(
        schedule.store, local_date, schedule.pickup_start_time, schedule.pickup_end_time
    )


def set_next_occurrence(schedule: Schedule, earliest_date: date) -> None:
    schedule.due_date = find_occurrence_date(schedule, earliest_date)
    schedule.due_at = convert_to_utc(schedule.store, schedule.due_date, schedule.publish_time)


def reset_next_occurrence(schedule: Schedule) -> None:
    """Choose the first occurrence in the future, on a day that has not published yet."""
    today = get_store_date(schedule.store)
    publish_at = convert_to_utc(schedule.store, today, schedule.publish_time)
    is_today_over = publish_at <= get_current_time() or schedule.last_published_date == today
    set_next_occurrence(schedule, today + ONE_DAY if is_today_over else today)


def is_publishable(schedule: Schedule, local_date: date) -> bool:
    store = schedule.store
    window = build_occurrence_window(schedule, local_date)
    return (
        store.status is StoreStatus.ACTIVE
        and schedule.listing.deleted_at is None
        and local_date != schedule.skipped_date
        and local_date >= (store.closed_until or date.min)
        and not ends_after_use_by(schedule.listing, window.end)
    )


def get_next_publish_time(schedule: Schedule) -> datetime | None:
    """Return None if the store is suspended or the listing's use-by date comes first."""
    store = schedule.store
    local_date = find_occurrence_date(
        schedule, max(schedule.due_date, store.closed_until or date.min)
    )
    if local_date == schedule.skipped_date:
        local_date = find_occurrence_date(schedule, local_date + ONE_DAY)
    if not is_publishable(schedule, local_date):
        return None
    return convert_to_utc(store, local_date, schedule.publish_time)
