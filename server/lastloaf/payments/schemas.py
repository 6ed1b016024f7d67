from marshmallow import fields

from lastloaf.api.fields import UtcDateTime
from lastloaf.api.schemas import ResponseSchema
from lastloaf.gateways.payment import RefundStatus
from lastloaf.payments.models import RefundActor


class RefundSchema(ResponseSchema):
    id = fields.UUID()
    amount_cents = fields.Integer()
    status = fields.Enum(RefundStatus, by_value=fields.String)
    actor = fields.Enum(RefundActor, by_value=fields.String)
    reason = fields.String(allow_none=True)
    created_at = UtcDateTime()
