"""Bodies, queries and headers of order requests."""

from collections import Counter
from typing import Any
from uuid import UUID

from marshmallow import EXCLUDE, ValidationError, fields, post_load

from lastloaf.api.fields import Length, Range, Text
from lastloaf.api.pagination import PageQuerySchema
from lastloaf.api.schemas import BaseSchema
from lastloaf.listings.request_schemas import MAX_QUANTITY
from lastloaf.orders.queries import BuyerOrderGroup, StoreOrderGroup
from lastloaf.orders.refunds import MissingItem

MAX_CART_LINES = 50
MAX_BATCH_SIZE = 100


class IdempotencyHeaderSchema(BaseSchema):
    class Meta:
        unknown = EXCLUDE

    idempotency_key = Text(data_key="Idempotency-Key", required=True, validate=Length(1, 255))


class CartLineSchema(BaseSchema):
    listing_id = fields.UUID(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=Range(1, MAX_QUANTITY))


class CreateOrderSchema(BaseSchema):
    items = fields.List(
        fields.Nested(CartLineSchema), required=True, validate=Length(1, MAX_CART_LINES)
    )
    expected_total_cents = fields.Integer(required=True, strict=True, validate=Range(min=0))

    @post_load
    def merge_repeated_lines(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        cart: Counter[UUID] = Counter()
        for line in data.pop("items"):
            cart[line["listing_id"]] += line["quantity"]
        return {**data, "cart": cart}


class BuyerOrdersQuerySchema(PageQuerySchema):
    group = fields.Enum(BuyerOrderGroup, by_value=fields.String, load_default=None)


class StoreOrdersQuerySchema(PageQuerySchema):
    group = fields.Enum(StoreOrderGroup, by_value=fields.String, load_default=None)


class OrderReasonSchema(BaseSchema):
    reason = Text(required=True, validate=Length(1, 300))


class OrderBatchSchema(BaseSchema):
    order_ids = fields.List(fields.UUID(), required=True, validate=Length(1, MAX_BATCH_SIZE))


class VerifyPickupSchema(BaseSchema):
    # Long enough for any QR code that the camera may read, which is then just a wrong code.
    code = Text(required=True, validate=Length(1, 8000))
    order_id = fields.UUID(load_default=None)


class MissingItemSchema(BaseSchema):
    item_id = fields.UUID(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=Range(min=1))
    refunded_quantity = fields.Integer(required=True, strict=True, validate=Range(min=0))

    @post_load
    def build_missing_item(self, data: dict[str, Any], **kwargs: Any) -> MissingItem:
        return MissingItem(**data)


def validate_distinct_items(items: list[MissingItem]) -> None:
    if len({item.item_id for item in items}) < len(items):
        raise ValidationError("an itemId is repeated")


class MissingItemsSchema(BaseSchema):
    items = fields.List(
        fields.Nested(MissingItemSchema),
        required=True,
        validate=[Length(1, MAX_CART_LINES), validate_distinct_items],
    )
