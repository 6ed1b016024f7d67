from marshmallow import fields

from lastloaf.api.fields import Range
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.ratings.models import MAX_STARS, MIN_STARS


class RateOrderSchema(BaseSchema):
    stars = fields.Integer(required=True, strict=True, validate=Range(MIN_STARS, MAX_STARS))


class RatingSchema(ResponseSchema):
    stars = fields.Integer(allow_none=True)
