from sqlalchemy import select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.notifications.models import Notification, NotificationKind


def list_notification_kinds(user: User) -> list[NotificationKind]:
    statement = select(Notification.kind).where(Notification.user_id == user.id)
    return list(db.session.scalars(statement.order_by(Notification.created_at)))
