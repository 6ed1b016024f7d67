"""Creating, updating and deleting a schedule. Each of the three commits."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete

from lastloaf.database import db
from lastloaf.errors import InvalidFieldError, NotFoundError
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import lock_listings
from lastloaf.listings.rules import require_active_store
from lastloaf.schedules.models import Schedule
from lastloaf.schedules.occurrences import get_store_date, reset_next_occurrence
from lastloaf.stores.models import Store
from lastloaf.stores.queries import lock_store_for_editing
from lastloaf.stores.windows import MIN_PICKUP_LEAD_TIME


def create_schedule(store: Store, listing_id: UUID, **values: Any) -> Schedule:
    lock_store_for_editing(store)
    require_active_store(store)
    listings = lock_listings(
        Listing.id == listing_id, Listing.store_id == store.id, Listing.deleted_at.is_(None)
    )
    if not listings:
        raise NotFoundError(f"listing {listing_id} does not exist")
    schedule = Schedule(store=store, listing=listings[0], **values)
    validate_times(schedule)
    reset_next_occurrence(schedule)
    db.session.add(schedule)
    db.session.commit()
    return schedule


def update_schedule(
    schedule: Schedule, is_skipped_today: bool | None = None, **values: Any
) -> Schedule:
    previous_recurrence = (schedule.weekdays, schedule.publish_time)
    for name, value in values.items():
        setattr(schedule, name, value)
    if is_skipped_today is not None:
        schedule.skipped_date = get_store_date(schedule.store) if is_skipped_today else None
    validate_times(schedule)
    # Any other change keeps an occurrence that is due but that the worker has not reached.
    if (schedule.weekdays, schedule.publish_time) != previous_recurrence:
        reset_next_occurrence(schedule)
    db.session.commit()
    return schedule


def delete_schedule(schedule: Schedule) -> None:
    db.session.delete(schedule)
    db.session.commit()


def delete_listing_schedules(listing: Listing) -> None:
    db.session.execute(delete(Schedule).where(Schedule.listing_id == listing.id))


def validate_times(schedule: Schedule) -> None:
    start_time = schedule.pickup_start_time
    if schedule.pickup_end_time == start_time:
        message = f"pickupEndTime equals pickupStartTime {start_time}"
        raise InvalidFieldError("pickupEndTime", "pickupEndNotAfterStart", message)
    lead_time = datetime.combine(date.min, start_time) - datetime.combine(
        date.min, schedule.publish_time
    )
    if lead_time < MIN_PICKUP_LEAD_TIME:
        raise InvalidFieldError(
            "publishTime",
            "publishTooLate",
            f"publishTime {schedule.publish_time} is not at least {MIN_PICKUP_LEAD_TIME} "
            f"before pickupStartTime {start_time}",
        )
