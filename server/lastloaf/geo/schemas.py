from typing import Any

from marshmallow import fields, post_load

from lastloaf.api.fields import LATITUDE_RANGE, LONGITUDE_RANGE, Coordinate, Length, Text
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.geo.points import Point
from lastloaf.languages import Language


class PointSchema(BaseSchema):
    lat = Coordinate(required=True, validate=LATITUDE_RANGE)
    lng = Coordinate(required=True, validate=LONGITUDE_RANGE)

    @post_load
    def build_point(self, data: dict[str, float], **kwargs: Any) -> Point:
        return Point(**data)


class LanguageQuerySchema(BaseSchema):
    language = fields.Enum(Language, by_value=fields.String, load_default=Language.EN)


class GeocodeQuerySchema(LanguageQuerySchema):
    query = Text(required=True, validate=Length(1, 200))
    country_code = fields.String(load_default=None, validate=Length(max=3))


class LocationSchema(ResponseSchema):
    label = fields.String()
    name = fields.String()
    point = fields.Nested(PointSchema)
    country_code = fields.String()


class TownSchema(LocationSchema):
    time_zone = fields.String()


class CountrySchema(ResponseSchema):
    country_code = fields.String()
    name = fields.String()
    currency = fields.String()
    time_zones = fields.List(fields.String())


class BoundsSchema(ResponseSchema):
    west = fields.Float()
    south = fields.Float()
    east = fields.Float()
    north = fields.Float()


class TileMetadataSchema(ResponseSchema):
    bounds = fields.Nested(BoundsSchema)
    min_zoom = fields.Integer()
    max_zoom = fields.Integer()
    tile_size = fields.Integer()
    attribution = fields.String()
