from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from lastloaf.api.fields import DATE_RANGE, CodedMessage
from lastloaf.api.schemas import BaseSchema, ResponseSchema

MAX_PERIOD_DAYS = 366


class SalesPeriodSchema(BaseSchema):
    start_date = fields.Date(required=True, validate=DATE_RANGE)
    end_date = fields.Date(required=True)

    @validates_schema
    def validate_period(self, data: dict[str, date], **kwargs: Any) -> None:
        start_date, end_date = data["start_date"], data["end_date"]
        if not 0 <= (end_date - start_date).days < MAX_PERIOD_DAYS:
            message = f"{start_date} to {end_date} is not a period of 1 to {MAX_PERIOD_DAYS} days"
            raise ValidationError(CodedMessage("outOfRange", message), "end_date")


class SalesFiguresSchema(ResponseSchema):
    order_count = fields.Integer()
    gross_cents = fields.Integer()
    refunded_cents = fields.Integer()
    fee_cents = fields.Integer()
    net_cents = fields.Integer()
    collected_item_count = fields.Integer()
    listed_item_count = fields.Integer()
    sold_item_count = fields.Integer()
    sell_through_percent = fields.Integer(allow_none=True)
    no_show_count = fields.Integer()


class SalesDaySchema(SalesFiguresSchema):
    date = fields.Date()


class SalesReportSchema(ResponseSchema):
    currency = fields.String()
    totals = fields.Nested(SalesFiguresSchema)
    days = fields.List(fields.Nested(SalesDaySchema))


class SavingSchema(ResponseSchema):
    currency = fields.String()
    saved_cents = fields.Integer()


class ImpactSchema(ResponseSchema):
    collected_item_count = fields.Integer()
    savings = fields.List(fields.Nested(SavingSchema))
