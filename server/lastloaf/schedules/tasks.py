from uuid import UUID

from celery import shared_task

from lastloaf.schedules.publishing import process_schedule
from lastloaf.schedules.queries import list_due_schedule_ids


@shared_task
def publish_schedule(schedule_id: str) -> None:
    process_schedule(UUID(schedule_id))


@shared_task
def publish_due_schedules() -> None:
    for schedule_id in list_due_schedule_ids():
        publish_schedule.delay(str(schedule_id))
