"""Order responses. Only BuyerOrderSchema has the pickup code."""

from marshmallow import fields

from lastloaf.accounts.allergens import Allergen
from lastloaf.api.fields import UtcDateTime, build_choice_field
from lastloaf.api.schemas import ResponseSchema
from lastloaf.geo.schemas import PointSchema
from lastloaf.listings.models import DietTag, ExpiryType
from lastloaf.orders.models import CancelReason, OrderStatus
from lastloaf.payments.schemas import RefundSchema
from lastloaf.stores.phones import format_phone


class OrderItemSchema(ResponseSchema):
    id = fields.UUID()
    listing_id = fields.UUID()
    title = fields.String()
    photo_url = fields.String(allow_none=True)
    quantity = fields.Integer()
    refunded_quantity = fields.Integer()
    unit_price_cents = fields.Integer()
    original_unit_price_cents = fields.Integer()
    allergens = fields.List(build_choice_field(Allergen), allow_none=True)
    may_contain_allergens = fields.List(build_choice_field(Allergen))
    added_allergens = fields.List(build_choice_field(Allergen))
    diet_tags = fields.List(build_choice_field(DietTag))
    expiry_date = fields.Date(allow_none=True)
    expiry_type = fields.Enum(ExpiryType, by_value=fields.String, allow_none=True)


class OrderEventSchema(ResponseSchema):
    status = fields.Enum(OrderStatus, by_value=fields.String)
    created_at = UtcDateTime()


class PickupLocationSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    address = fields.String()
    point = fields.Nested(PointSchema)
    phone = fields.String()
    formatted_phone = fields.Function(
        lambda store: format_phone(store["phone"]), metadata={"type": "string"}
    )
    time_zone = fields.String()
    pickup_instructions = fields.String()


class OrderSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    status = fields.Enum(OrderStatus, by_value=fields.String)
    items = fields.List(fields.Nested(OrderItemSchema))
    total_cents = fields.Integer()
    currency = fields.String()
    pickup_start = UtcDateTime()
    pickup_end = UtcDateTime()
    store = fields.Nested(PickupLocationSchema, attribute="pickup_location")
    reject_reason = fields.String(allow_none=True)
    cancel_reason = fields.Enum(CancelReason, by_value=fields.String, allow_none=True)
    timeline = fields.List(fields.Nested(OrderEventSchema))
    refunds = fields.List(fields.Nested(RefundSchema))
    created_at = UtcDateTime()
    updated_at = UtcDateTime()


class BuyerOrderSchema(OrderSchema):
    pickup_code = fields.String(allow_none=True)


class StoreOrderSchema(OrderSchema):
    buyer_name = fields.String(allow_none=True)
    net_cents = fields.Integer(attribute="settlement.net_cents")


class OrderBuyerSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()


class SupportOrderSchema(OrderSchema):
    buyer = fields.Nested(OrderBuyerSchema, allow_none=True)
    owed_cents = fields.Integer()


class PaymentSessionSchema(ResponseSchema):
    api_url = fields.String()
    publishable_key = fields.String()
    client_secret = fields.String()


class CheckoutSchema(ResponseSchema):
    order = fields.Nested(BuyerOrderSchema)
    payment = fields.Nested(PaymentSessionSchema, allow_none=True)


class OrderCountsSchema(ResponseSchema):
    new = fields.Integer()
    confirmed = fields.Integer()
    ready = fields.Integer()


class SkippedOrderSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    status = fields.Enum(OrderStatus, by_value=fields.String)


class BatchResultSchema(ResponseSchema):
    updated_order_ids = fields.List(fields.UUID())
    skipped_orders = fields.List(fields.Nested(SkippedOrderSchema))
