from typing import Any

from marshmallow import fields, post_load

from lastloaf.api.fields import Length, Range, UtcDateTime
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.listings.request_schemas import MAX_QUANTITY
from lastloaf.schedules.models import Schedule
from lastloaf.schedules.occurrences import get_next_publish_time, is_skipped_today
from lastloaf.stores.schemas import TimeOfDayField


class ScheduleFieldsSchema(BaseSchema):
    weekdays = fields.List(
        fields.Integer(strict=True, validate=Range(1, 7)), required=True, validate=Length(1, 7)
    )
    publish_time = TimeOfDayField(required=True)
    pickup_start_time = TimeOfDayField(required=True)
    pickup_end_time = TimeOfDayField(required=True)
    quantity = fields.Integer(required=True, strict=True, validate=Range(1, MAX_QUANTITY))

    @post_load
    def normalize_weekdays(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        if "weekdays" in data:
            data["weekdays"] = sorted(set(data["weekdays"]))
        return data


class CreateScheduleSchema(ScheduleFieldsSchema):
    listing_id = fields.UUID(required=True)


class UpdateScheduleSchema(ScheduleFieldsSchema):
    is_skipped_today = fields.Boolean()

    def __init__(self, **kwargs: Any) -> None:
        kwargs["partial"] = True
        super().__init__(**kwargs)


class ScheduledListingSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    card_photo_url = fields.String(allow_none=True)
    price_cents = fields.Integer()
    currency = fields.String()


class ScheduleSchema(ScheduleFieldsSchema, ResponseSchema):
    id = fields.UUID()
    listing = fields.Nested(ScheduledListingSchema)
    is_skipped_today = fields.Boolean()
    next_publish_at = UtcDateTime(allow_none=True)

    def get_attribute(self, obj: Schedule, attr: str, default: Any) -> Any:
        if attr == "is_skipped_today":
            return is_skipped_today(obj)
        if attr == "next_publish_at":
            return get_next_publish_time(obj)
        return super().get_attribute(obj, attr, default)
