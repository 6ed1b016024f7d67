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

from sqlalchemy import ARRAY, Uuid, any_, bindparam, func, insert, select

from lastloaf.accounts.models import User
from lastloaf.background import enqueue_after_commit
from lastloaf.database import db
from lastloaf.notifications.models import Notification, NotificationKind
from lastloaf.notifications.tasks import deliver_notifications

NEW_ROWS = (
    select(
        func.gen_random_uuid(),
        User.id,
        bindparam("kind", type_=Notification.kind.type),
        bindparam("resource_id", type_=Uuid),
        bindparam("data", type_=Notification.data.type),
    )
    .where(User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    # The lock skips a user who is being deleted, where the foreign key would raise an error.
    .with_for_update(read=True, key_share=True)
)
# Most changes to an order run this, so it is built once.
INSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(["id", "user_id", "kind", "resource_id", "data"], NEW_ROWS)
    .returning(Notification.id)
    # Otherwise the ORM takes the parameters for the columns of a bulk insert.
    .execution_options(dml_strategy="raw")
)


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
    values = {"user_ids": [*user_ids], "kind": kind, "resource_id": resource_id, "data": json_data}
    if notification_ids := db.session.scalars(INSERT_NOTIFICATIONS, values).all():
        enqueue_after_commit(deliver_notifications, *map(str, notification_ids))
