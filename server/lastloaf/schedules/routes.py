from typing import Any
from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, PageQuerySchema, build_page_schema
from lastloaf.schedules import editing, queries
from lastloaf.schedules.models import Schedule
from lastloaf.schedules.schemas import CreateScheduleSchema, ScheduleSchema, UpdateScheduleSchema
from lastloaf.stores.queries import get_owned_store

blueprint = Blueprint("schedules", __name__)


@blueprint.get("/stores/<uuid:store_id>/schedules")
@login_required
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(ScheduleSchema))
def list_schedules(store_id: UUID, cursor: str | None, limit: int) -> Page[Schedule]:
    """List the store's weekly schedules, oldest first."""
    return queries.list_schedules(get_owned_store(store_id, get_current_user()), cursor, limit)


@blueprint.post("/stores/<uuid:store_id>/schedules")
@login_required
@blueprint.arguments(CreateScheduleSchema, as_kwargs=True)
@blueprint.response(201, ScheduleSchema)
def create_schedule(store_id: UUID, **values: Any) -> Schedule:
    """Publish a copy of a listing on the given weekdays."""
    return editing.create_schedule(get_owned_store(store_id, get_current_user()), **values)


@blueprint.patch("/schedules/<uuid:schedule_id>")
@login_required
@blueprint.arguments(UpdateScheduleSchema, as_kwargs=True)
@blueprint.response(200, ScheduleSchema)
def update_schedule(schedule_id: UUID, **values: Any) -> Schedule:
    """Change a schedule or skip today. Listings that it already published do not change."""
    schedule = queries.lock_owned_schedule(schedule_id, get_current_user())
    return editing.update_schedule(schedule, **values)


@blueprint.delete("/schedules/<uuid:schedule_id>")
@login_required
@blueprint.response(204)
def delete_schedule(schedule_id: UUID) -> None:
    """Delete a schedule. Listings that it already published remain."""
    editing.delete_schedule(queries.lock_owned_schedule(schedule_id, get_current_user()))
