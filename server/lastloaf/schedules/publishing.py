from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select

from lastloaf.database import db, get_current_time
from lastloaf.listings.models import Listing
from lastloaf.listings.relisting import copy_listing
from lastloaf.schedules.models import Schedule
from lastloaf.schedules.occurrences import (
    ONE_DAY,
    build_occurrence_window,
    get_store_date,
    is_publishable,
    set_next_occurrence,
)
from lastloaf.schedules.queries import lock_schedule
from lastloaf.stores.windows import MIN_PICKUP_LEAD_TIME, PickupWindow

# The longest window that the app can enter, on the day when daylight saving ends.
MAX_WINDOW_DURATION = timedelta(hours=25)


def process_schedule(schedule_id: UUID) -> None:
    """Publish or skip each due occurrence. One transaction also advances `due_at`."""
    schedule = lock_schedule(schedule_id)
    while schedule and schedule.due_at <= get_current_time():
        publish_occurrence(schedule)
        # After an outage, only yesterday's overnight window and today's can still be open.
        yesterday = get_store_date(schedule.store) - ONE_DAY
        set_next_occurrence(schedule, max(schedule.due_date + ONE_DAY, yesterday))
    db.session.commit()


def publish_occurrence(schedule: Schedule) -> None:
    window = build_occurrence_window(schedule, schedule.due_date)
    is_too_late = window.end - get_current_time() < MIN_PICKUP_LEAD_TIME
    if (
        is_too_late
        or is_published_during(schedule.listing, window)
        or not is_publishable(schedule, schedule.due_date)
    ):
        return
    listing = copy_listing(schedule.listing, window, schedule.quantity)
    if schedule.last_copy_id:
        add_allergens(listing, db.session.get_one(Listing, schedule.last_copy_id))
    schedule.last_copy_id = listing.id
    schedule.last_published_date = schedule.due_date


def is_published_during(listing: Listing, window: PickupWindow) -> bool:
    """Return whether the operator has already listed or relisted this title for `window`."""
    is_published = exists().where(
        Listing.store_id == listing.store_id,
        Listing.title == listing.title,
        Listing.published_at.is_not(None),
        Listing.deleted_at.is_(None),
        # The lower bound keeps the index scan off the store's history.
        Listing.pickup_start > window.start - MAX_WINDOW_DURATION,
        Listing.pickup_start < window.end,
        Listing.pickup_end > window.start,
    )
    return bool(db.session.scalar(select(is_published)))


def add_allergens(listing: Listing, previous_copy: Listing) -> None:
    """Keep an allergen that the operator declared on the previous copy rather than the source."""
    if previous_copy.allergens is not None:
        listing.allergens = sorted({*(listing.allergens or []), *previous_copy.allergens})
    possible_allergens = {*listing.may_contain_allergens, *previous_copy.may_contain_allergens}
    listing.may_contain_allergens = sorted(possible_allergens.difference(listing.allergens or []))
