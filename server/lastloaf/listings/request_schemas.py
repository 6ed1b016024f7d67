"""Request bodies of the operator's listing routes."""

from typing import Any
from uuid import UUID

from flask_smorest.fields import Upload
from marshmallow import ValidationError, fields, post_load, validates

from lastloaf.accounts.allergens import Allergen
from lastloaf.api.fields import (
    DATE_RANGE,
    CodedMessage,
    Length,
    Range,
    Text,
    UtcDateTime,
    build_choice_field,
)
from lastloaf.api.schemas import BaseSchema
from lastloaf.currencies import MAX_TOTAL_CENTS
from lastloaf.listings.models import Category, DietTag, ExpiryType, ListingStatus
from lastloaf.listings.photo_urls import parse_photo_id

MAX_PHOTO_COUNT = 4
MAX_QUANTITY = 999
MAX_RELIST_COUNT = 50
SET_FIELD_NAMES = ("allergens", "may_contain_allergens", "diet_tags", "photo_ids")


class PhotoUrlField(fields.String):
    """Loads a URL that POST /photos returned as the photo's id."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        photo_id = parse_photo_id(super()._deserialize(value, attr, data, **kwargs))
        if photo_id is None:
            raise ValidationError(CodedMessage("unknownPhoto", "URL is not from POST /photos"))
        return photo_id


class CreateListingSchema(BaseSchema):
    title = Text(required=True, validate=Length(3, 80))
    description = Text(validate=Length(max=500))
    category = fields.Enum(Category, by_value=fields.String, required=True)
    photo_ids = fields.List(
        PhotoUrlField(), data_key="photoUrls", validate=Length(max=MAX_PHOTO_COUNT)
    )
    original_price_cents = fields.Integer(
        required=True, strict=True, validate=Range(1, MAX_TOTAL_CENTS)
    )
    price_cents = fields.Integer(required=True, strict=True, validate=Range(1, MAX_TOTAL_CENTS))
    quantity_total = fields.Integer(required=True, strict=True, validate=Range(1, MAX_QUANTITY))
    pickup_start = UtcDateTime(required=True)
    pickup_end = UtcDateTime(required=True)
    available_until = UtcDateTime(allow_none=True)
    status = fields.Enum(ListingStatus, by_value=fields.String, required=True)
    allergens = fields.List(build_choice_field(Allergen), allow_none=True)
    may_contain_allergens = fields.List(build_choice_field(Allergen))
    diet_tags = fields.List(build_choice_field(DietTag))
    expiry_date = fields.Date(allow_none=True, validate=DATE_RANGE)
    expiry_type = fields.Enum(ExpiryType, by_value=fields.String, allow_none=True)

    @post_load
    def remove_duplicates(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return data | {
            name: list(dict.fromkeys(data[name])) for name in SET_FIELD_NAMES if data.get(name)
        }


class UpdateListingSchema(CreateListingSchema):
    """Loaded with partial=True."""


class RelistItemSchema(BaseSchema):
    listing_id = fields.UUID(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=Range(1, MAX_QUANTITY))


class RelistSchema(BaseSchema):
    items = fields.List(
        fields.Nested(RelistItemSchema), required=True, validate=Length(1, MAX_RELIST_COUNT)
    )
    pickup_start = UtcDateTime(required=True)
    pickup_end = UtcDateTime(required=True)

    @validates("items")
    def reject_repeated_listings(self, items: list[dict[str, UUID]], **kwargs: Any) -> None:
        listing_ids = [item["listing_id"] for item in items if "listing_id" in item]
        if len(set(listing_ids)) < len(listing_ids):
            raise ValidationError("a listingId appears more than once")


class PhotoUploadSchema(BaseSchema):
    file = Upload(required=True)
