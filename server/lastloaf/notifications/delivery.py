"""Deliver an outbox row: by push first, and by email unless a device acknowledges it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select, update

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.errors import NotFoundError
from lastloaf.gateways import get_gateways
from lastloaf.gateways.email import EmailRejectedError, EmailUnavailableError
from lastloaf.gateways.push import PushUnavailableError
from lastloaf.notifications.messages import build_notification_email, build_push_message
from lastloaf.notifications.models import Notification, NotificationKind, NotificationStatus

logger = logging.getLogger(__name__)

ACKNOWLEDGEMENT_TIMEOUT = timedelta(seconds=30)
RECIPIENT_BY_NOTIFICATION_ID = (
    select(User).join(Notification).where(Notification.id == bindparam("notification_id"))
)


def deliver_notification(notification_id: UUID) -> None:
    user = db.session.scalar(RECIPIENT_BY_NOTIFICATION_ID, {"notification_id": notification_id})
    notification = Notification.acquire_lease(notification_id)
    if notification is None or user is None:
        return

    if is_push_allowed(notification, user) and send_push(notification, user):
        now = get_current_time()
        fallback_time = now + ACKNOWLEDGEMENT_TIMEOUT
        notification.update_pending_row(pushed_at=now, next_attempt_at=fallback_time)
    elif is_email_allowed(notification, user):
        send_email(notification, user)
    else:
        notification.finish_delivery(status=NotificationStatus.SKIPPED)


def acknowledge_notification(notification_id: UUID, user: User) -> None:
    """Record that a device showed the push message, which cancels the email fallback."""
    conditions = (Notification.id == notification_id, Notification.user_id == user.id)
    if db.session.scalar(select(Notification.id).where(*conditions)) is None:
        raise NotFoundError(f"notification {notification_id} does not exist")
    db.session.execute(
        update(Notification)
        .where(*conditions, Notification.status == NotificationStatus.PENDING)
        .values(
            status=NotificationStatus.ACKNOWLEDGED, sent_at=get_current_time(), next_attempt_at=None
        )
    )
    db.session.commit()


def is_push_allowed(notification: Notification, user: User) -> bool:
    is_email_only = notification.kind is NotificationKind.RECEIPT
    return user.push_enabled and not is_email_only and notification.pushed_at is None


def is_email_allowed(notification: Notification, user: User) -> bool:
    return notification.kind is not NotificationKind.LISTING_ALERT or user.alert_emails_enabled


def send_push(notification: Notification, user: User) -> bool:
    try:
        return get_gateways().push.send(user.id, build_push_message(notification, user.language))
    except PushUnavailableError as error:
        logger.warning("could not push notification %s: %s", notification.id, error)
        return False


def send_email(notification: Notification, user: User) -> None:
    try:
        get_gateways().email.send(build_notification_email(notification, user))
    except EmailUnavailableError as error:
        logger.warning("will retry the email for notification %s: %s", notification.id, error)
        notification.schedule_retry()
    except EmailRejectedError as error:
        logger.warning("cannot email notification %s: %s", notification.id, error)
        notification.finish_delivery(status=NotificationStatus.FAILED)
    else:
        notification.finish_delivery(status=NotificationStatus.EMAILED, sent_at=get_current_time())
