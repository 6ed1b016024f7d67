from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.gateways import get_gateways
from lastloaf.notifications.models import Notification, NotificationKind
from lastloaf.notifications.outbox import add_notification
from tests.accounts.factories import create_user

ORDER_DATA = {
    "order_number": 1042,
    "store_name": "Corner Bakery",
    "store_address": "1 Main Street",
    "time_zone": "Europe/Madrid",
    "pickup_start": datetime(2027, 3, 26, 17, tzinfo=UTC),
    "pickup_end": datetime(2027, 3, 26, 18, tzinfo=UTC),
    "total_cents": 850,
    "currency": "EUR",
}
ALERT_DATA = {
    "alert_type": "newOffer",
    "store_name": "Corner Bakery",
    "listing_title": "Rye loaf",
    "price_cents": 250,
    "currency": "EUR",
}
DATA_BY_KIND = {
    NotificationKind.REJECTED: ORDER_DATA | {"reason": "Closed early"},
    NotificationKind.CANCELLED: ORDER_DATA | {"is_operator": False},
    NotificationKind.REFUNDED: ORDER_DATA | {"is_operator": False, "amount_cents": 425},
    NotificationKind.ALLERGEN_UPDATE: ORDER_DATA
    | {"listing_title": "Rye loaf", "allergens": ["nuts", "eggs"]},
    NotificationKind.RECEIPT: ORDER_DATA
    | {"items": [{"title": "Rye loaf", "quantity": 2, "unit_price_cents": 425}]},
    NotificationKind.SUPPORT_MESSAGE: {"is_agent": False},
    NotificationKind.LISTING_ALERT: ALERT_DATA,
}


def create_notification(
    user: User, kind: NotificationKind = NotificationKind.CONFIRMED, **data: object
) -> Notification:
    """Commit a notification, which makes its first delivery attempt."""
    resource_id = uuid4()
    add_notification(user.id, kind, resource_id, DATA_BY_KIND.get(kind, ORDER_DATA) | data)
    db.session.commit()
    return db.session.scalar(select(Notification).where(Notification.resource_id == resource_id))


def create_user_with_device(**columns: object) -> User:
    user = create_user(**columns)
    get_gateways().push.register(user.id, str(uuid4()))
    return user
