from uuid import UUID

from celery import shared_task

from lastloaf.notifications import delivery
from lastloaf.notifications.models import Notification


@shared_task
def deliver_notifications(*notification_ids: str) -> None:
    for notification_id in notification_ids:
        delivery.deliver_notification(UUID(notification_id))


@shared_task
def resend_notifications() -> None:
    """Queue the rows whose message was lost, whose push went unacknowledged or that failed."""
    for notification_id in Notification.list_due_ids():
        deliver_notifications.delay(str(notification_id))
