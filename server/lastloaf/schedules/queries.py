from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload

from lastloaf.accounts.models import User
from lastloaf.api.pagination import Page, paginate
from lastloaf.database import db, get_current_time
from lastloaf.errors import NotFoundError
from lastloaf.schedules.models import Schedule
from lastloaf.stores.models import Store
from lastloaf.stores.queries import lock_store

DUE_BATCH_SIZE = 5000


def list_schedules(store: Store, cursor: str | None, limit: int) -> Page[Schedule]:
    statement = (
        select(Schedule).where(Schedule.store_id == store.id).options(joinedload(Schedule.listing))
    )
    return paginate(statement, [Schedule.created_at, Schedule.id], cursor, limit)


def list_due_schedule_ids() -> Sequence[UUID]:
    statement = select(Schedule.id).where(Schedule.due_at <= get_current_time())
    return db.session.scalars(statement.order_by(Schedule.due_at).limit(DUE_BATCH_SIZE)).all()


def lock_schedule(schedule_id: UUID, *store_conditions: ColumnElement[bool]) -> Schedule | None:
    """Lock the schedule's store and then the schedule, and reload both."""
    store = db.session.scalar(
        select(Store).join(Schedule).where(Schedule.id == schedule_id, *store_conditions)
    )
    if store is None:
        return None
    lock_store(store)
    return db.session.get(Schedule, schedule_id, with_for_update=True, populate_existing=True)


def lock_owned_schedule(schedule_id: UUID, owner: User) -> Schedule:
    schedule = lock_schedule(schedule_id, Store.owner_id == owner.id)
    if schedule is None:
        raise NotFoundError(f"schedule {schedule_id} does not exist")
    return schedule
