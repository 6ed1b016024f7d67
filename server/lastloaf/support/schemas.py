from marshmallow import fields

from lastloaf.accounts.schemas import MAX_EMAIL_LENGTH
from lastloaf.api.fields import Length, Text, UtcDateTime
from lastloaf.api.pagination import PageQuerySchema
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.support.models import AuthorRole, ThreadStatus

MAX_MESSAGE_LENGTH = 4000


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    author_id = fields.UUID(allow_none=True)
    author_role = fields.Enum(AuthorRole, by_value=fields.String)
    body = fields.String()
    sent_at = UtcDateTime(attribute="created_at")


class ThreadOrderSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    store_name = fields.String()


class ThreadUserSchema(ResponseSchema):
    id = fields.UUID()
    display_name = fields.String()
    email = fields.String()


class ThreadSchema(ResponseSchema):
    id = fields.UUID()
    status = fields.Enum(ThreadStatus, by_value=fields.String)
    order = fields.Nested(ThreadOrderSchema, allow_none=True)
    is_store_order = fields.Boolean()
    user = fields.Nested(ThreadUserSchema, allow_none=True)
    last_message = fields.Nested(MessageSchema, allow_none=True)
    updated_at = UtcDateTime()


class NewMessageSchema(BaseSchema):
    body = Text(required=True, validate=Length(1, MAX_MESSAGE_LENGTH))


class NewThreadSchema(NewMessageSchema):
    order_id = fields.UUID(load_default=None)


class ThreadsQuerySchema(PageQuerySchema):
    order_id = fields.UUID(load_default=None)


class InboxQuerySchema(PageQuerySchema):
    status = fields.Enum(ThreadStatus, by_value=fields.String, load_default=ThreadStatus.OPEN)


class OrderLookupQuerySchema(PageQuerySchema):
    query = Text(required=True, validate=Length(1, MAX_EMAIL_LENGTH))
