"""Response schemas, and the query strings of the routes that return them."""

from typing import Any

from marshmallow import ValidationError, fields, validates_schema
from webargs.fields import DelimitedList

from lastloaf.accounts.allergens import Allergen
from lastloaf.api.fields import (
    LATITUDE_RANGE,
    LONGITUDE_RANGE,
    CodedMessage,
    Coordinate,
    Length,
    Range,
    Text,
    UtcDateTime,
    build_choice_field,
)
from lastloaf.api.pagination import PageQuerySchema, build_page_schema
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.geo.schemas import PointSchema
from lastloaf.listings.models import Category, DietTag, ExpiryType, ListingStatus
from lastloaf.listings.queries import ListingGroup
from lastloaf.stores.models import StoreType
from lastloaf.stores.schemas import StoreSchema

MAX_RADIUS_KM = 25
DEFAULT_RADIUS_KM = 5


class OptionalOriginQuerySchema(BaseSchema):
    lat = Coordinate(validate=LATITUDE_RANGE)
    lng = Coordinate(validate=LONGITUDE_RANGE)

    @validates_schema
    def require_both_coordinates(self, data: dict[str, Any], **kwargs: Any) -> None:
        if ("lat" in data) != ("lng" in data):
            message = CodedMessage("required", "lat and lng must be given together")
            raise ValidationError(message, "lng" if "lat" in data else "lat")


class AllergenFilterQuerySchema(PageQuerySchema):
    excluded_allergens = DelimitedList(build_choice_field(Allergen), load_default=list)


class OffersQuerySchema(OptionalOriginQuerySchema, AllergenFilterQuerySchema):
    pass


class AreaQuerySchema(BaseSchema):
    lat = Coordinate(required=True, validate=LATITUDE_RANGE)
    lng = Coordinate(required=True, validate=LONGITUDE_RANGE)
    radius_km = fields.Float(load_default=DEFAULT_RADIUS_KM, validate=Range(0.1, MAX_RADIUS_KM))


class NearbyQuerySchema(AreaQuerySchema, AllergenFilterQuerySchema):
    category = fields.Enum(Category, by_value=fields.String, load_default=None)
    query = Text(load_default="", validate=Length(max=100))
    collect_now = fields.Boolean(load_default=False)


class StoreListingsQuerySchema(PageQuerySchema):
    group = fields.Enum(ListingGroup, by_value=fields.String, load_default=ListingGroup.CURRENT)


class StoreSummarySchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    time_zone = fields.String()


class ListingSummarySchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    category = fields.Enum(Category, by_value=fields.String)
    card_photo_url = fields.String(allow_none=True)
    original_price_cents = fields.Integer()
    price_cents = fields.Integer()
    currency = fields.String()
    percent_saved = fields.Integer()
    quantity_left = fields.Integer()
    pickup_start = UtcDateTime()
    pickup_end = UtcDateTime()
    distance_km = fields.Float(allow_none=True, dump_default=None)
    store = fields.Nested(StoreSummarySchema)


class ListingSchema(ListingSummarySchema):
    store = fields.Nested(StoreSchema)
    description = fields.String()
    photo_urls = fields.List(fields.String())
    quantity_total = fields.Integer()
    available_until = UtcDateTime()
    status = fields.Enum(ListingStatus, by_value=fields.String)
    allergens = fields.List(build_choice_field(Allergen), allow_none=True)
    may_contain_allergens = fields.List(build_choice_field(Allergen))
    diet_tags = fields.List(build_choice_field(DietTag))
    expiry_date = fields.Date(allow_none=True)
    expiry_type = fields.Enum(ExpiryType, by_value=fields.String, allow_none=True)
    updated_at = UtcDateTime()


class RelistSuggestionsSchema(ResponseSchema):
    items = fields.List(fields.Nested(ListingSchema))
    pickup_start = UtcDateTime()
    pickup_end = UtcDateTime()


class MapStoreSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    type = fields.Enum(StoreType, by_value=fields.String)
    point = fields.Nested(PointSchema)
    distance_km = fields.Float()
    listing_count = fields.Integer()


ListingSummaryPageSchema = build_page_schema(ListingSummarySchema)
ListingPageSchema = build_page_schema(ListingSchema)
