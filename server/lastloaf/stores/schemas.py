from functools import cache
from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from lastloaf.api.fields import DATE_RANGE, Length, Text, UtcDateTime
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.config import get_config
from lastloaf.currencies import get_minimum_total_cents
from lastloaf.geo.schemas import PointSchema
from lastloaf.stores.models import Store, StoreStatus, StoreType
from lastloaf.stores.phones import format_phone


class TimeOfDayField(fields.Time):
    """A wall-clock time as "HH:mm"."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            format="%H:%M", metadata={"pattern": r"^([01]\d|2[0-3]):[0-5]\d$"}, **kwargs
        )


@cache
def get_time_zone_names() -> set[str]:
    # These two files in the system's database are not IANA zones that the app can format.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise ValidationError("not an IANA time zone")


class CreateStoreSchema(BaseSchema):
    name = Text(required=True, validate=Length(2, 80))
    type = fields.Enum(StoreType, by_value=fields.String, required=True)
    address = Text(required=True, validate=Length(3, 200))
    point = fields.Nested(PointSchema, required=True)
    phone = Text(required=True, validate=Length(1, 50))
    default_pickup_start = TimeOfDayField(required=True)
    default_pickup_end = TimeOfDayField(required=True)
    pickup_instructions = Text(validate=Length(max=300))
    country_code = fields.String(validate=[validate.Regexp("^[A-Z]{2}$"), Length(2, 2)])
    time_zone = fields.String(validate=validate_time_zone)


class UpdateStoreSchema(CreateStoreSchema):
    closed_until = fields.Date(allow_none=True, validate=DATE_RANGE)

    def __init__(self, **kwargs: Any) -> None:
        # partial=True would also make the point's two coordinates optional.
        kwargs["partial"] = tuple(self._declared_fields)
        super().__init__(**kwargs)


class StoreSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    type = fields.Enum(StoreType, by_value=fields.String)
    address = fields.String()
    point = fields.Nested(PointSchema)
    phone = fields.String()
    formatted_phone = fields.Function(
        lambda store: format_phone(store.phone), metadata={"type": "string"}
    )
    country_code = fields.String()
    time_zone = fields.String()
    currency = fields.String()
    minimum_total_cents = fields.Method("get_minimum_total_cents", metadata={"type": "integer"})
    default_pickup_start = TimeOfDayField()
    default_pickup_end = TimeOfDayField()
    pickup_instructions = fields.String()
    status = fields.Enum(StoreStatus, by_value=fields.String)
    rating_average = fields.Float(allow_none=True)
    rating_count = fields.Integer()
    created_at = UtcDateTime()

    def get_minimum_total_cents(self, store: Store) -> int:
        return get_minimum_total_cents(store.currency)


class OwnStoreSchema(StoreSchema):
    has_payout_account = fields.Boolean()
    closed_until = fields.Date(allow_none=True)
    platform_fee_percent = fields.Method("get_platform_fee_percent", metadata={"type": "number"})

    def get_platform_fee_percent(self, store: Store) -> float:
        return float(get_config().platform_fee_percent)
