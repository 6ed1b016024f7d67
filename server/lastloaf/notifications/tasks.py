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
    Notification.enqueue_due_rows(deliver_notifications)
