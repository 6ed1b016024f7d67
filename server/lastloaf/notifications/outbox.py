"""Add notifications to the caller's transaction. They are delivered after it commits.

Template data by kind:

- Every order kind: order_number, store_name, store_address, time_zone, pickup_start, pickup_end,
  total_cents and currency. In addition, `rejected` has reason; `cancelled` has is_operator;
  `refunded` has is_operator and amount_cents; `allergenUpdate` has listing_title and allergens;
  `receipt` has items, each with title, quantity and unit_price_cents.
- `listingAlert`: alert_type, store_name, listing_title, price_cents and currency.
- `supportMessage`: is_agent.
"""

from collections.abc import Iterable, Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, insert, literal, select

from lastloaf.accounts.models import User
from lastloaf.background import enqueue_after_commit
from lastloaf.database import db
from lastloaf.notifications.models import Notification, NotificationKind
from lastloaf.notifications.tasks import deliver_notifications


def add_notification(
    user_id: UUID | None, kind: NotificationKind, resource_id: UUID, data: Mapping[str, object]
) -> None:
    add_notifications([user_id], kind, resource_id, data)


def add_notifications(
    user_ids: Iterable[UUID | None],
    kind: NotificationKind,
    resource_id: UUID,
    data: Mapping[str, object],
) -> None:
    """Add one notification for each of `user_ids` that still has an account."""
    json_data = {
        key: value.isoformat() if isinstance(value, datetime) else value
        for key, value in data.items()
    }
    rows = (
        select(
            func.gen_random_uuid(),
            User.id,
            literal(kind, Notification.kind.type),
            literal(resource_id),
            literal(json_data, Notification.data.type),
        )
        .where(User.id == any_(literal(list(user_ids), ARRAY(Uuid))))
        # The lock skips a user who is being deleted, where the foreign key would raise an error.
        .with_for_update(read=True, key_share=True)
    )
    column_names = ["id", "user_id", "kind", "resource_id", "data"]
    statement = insert(Notification).from_select(column_names, rows).returning(Notification.id)
    if notification_ids := db.session.scalars(statement).all():
        enqueue_after_commit(deliver_notifications, *map(str, notification_ids))
