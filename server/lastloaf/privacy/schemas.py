from marshmallow import fields

from lastloaf.accounts.schemas import UserSchema
from lastloaf.api.fields import UtcDateTime
from lastloaf.api.schemas import ResponseSchema
from lastloaf.listings.schemas import ListingSchema
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.schemas import OrderSchema
from lastloaf.schedules.schemas import ScheduleSchema
from lastloaf.stores.schemas import OwnStoreSchema
from lastloaf.support.schemas import MessageSchema, ThreadSchema


class ExportedRatingSchema(ResponseSchema):
    order_id = fields.UUID()
    stars = fields.Integer()
    created_at = UtcDateTime()


class ExportedFollowSchema(ResponseSchema):
    store_id = fields.UUID()
    store_name = fields.String()
    created_at = UtcDateTime()


class ExportedMessageSchema(MessageSchema):
    thread_id = fields.UUID()


class ExportedNotificationSchema(ResponseSchema):
    kind = fields.Enum(NotificationKind, by_value=fields.String)
    resource_id = fields.UUID()
    created_at = UtcDateTime()
    sent_at = UtcDateTime(allow_none=True)


class ExportedDeviceSchema(ResponseSchema):
    token = fields.String()
    registered_at = UtcDateTime()


class DataExportSchema(ResponseSchema):
    """The file can be forwarded, so it has no password hash and no pickup code."""

    exported_at = UtcDateTime()
    user = fields.Nested(UserSchema)
    orders = fields.List(fields.Nested(OrderSchema))
    ratings = fields.List(fields.Nested(ExportedRatingSchema))
    follows = fields.List(fields.Nested(ExportedFollowSchema))
    store = fields.Nested(OwnStoreSchema, allow_none=True)
    listings = fields.List(fields.Nested(ListingSchema))
    schedules = fields.List(fields.Nested(ScheduleSchema))
    support_threads = fields.List(fields.Nested(ThreadSchema))
    support_messages = fields.List(fields.Nested(ExportedMessageSchema))
    notifications = fields.List(fields.Nested(ExportedNotificationSchema))
    devices = fields.List(fields.Nested(ExportedDeviceSchema))
