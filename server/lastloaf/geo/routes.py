"""Geocoding and map tiles. They serve public data, so none needs a token."""

from flask import Response

from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, build_page_schema
from lastloaf.extensions import limiter
from lastloaf.geo import countries, geocoding, reverse, tiles
from lastloaf.geo.labels import describe_location
from lastloaf.geo.points import Point
from lastloaf.geo.schemas import (
    CountrySchema,
    GeocodeQuerySchema,
    LanguageQuerySchema,
    LocationSchema,
    PointSchema,
    TileMetadataSchema,
    TownSchema,
)

TILE_MAX_AGE_SECONDS = 7 * 24 * 3600

blueprint = Blueprint("geo", __name__)


@blueprint.get("/geocode")
@limiter.limit("300/minute")
@blueprint.doc(security=[])
@blueprint.arguments(GeocodeQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(LocationSchema))
def geocode_query(query: str, country_code: str | None, language: str) -> Page[dict[str, object]]:
    """List the candidates for a postcode, town or address, with `countryCode` ranked first."""
    locations = geocoding.geocode_query(query, country_code and country_code.upper())
    return Page([describe_location(location, language) for location in locations])


@blueprint.get("/geocode/reverse")
@blueprint.doc(security=[])
@blueprint.arguments(PointSchema, location="query")
@blueprint.response(200, TownSchema)
def reverse_geocode_point(point: Point) -> dict[str, object]:
    """Get the town that a point is in or near."""
    town = reverse.get_enclosing_town(point)
    return describe_location(town) | {"time_zone": town.time_zone}


@blueprint.get("/countries")
@blueprint.doc(security=[])
@blueprint.arguments(LanguageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(CountrySchema))
def list_countries(language: str) -> Page[countries.CountryDescription]:
    """List every country with its currency and time zones."""
    return Page(countries.list_countries(language))


@blueprint.get("/tiles/metadata")
@blueprint.doc(security=[])
@blueprint.response(200, TileMetadataSchema)
def get_tile_metadata() -> tiles.TileMetadata:
    """Get the area and zoom levels that have tiles."""
    return tiles.read_tile_metadata()


@blueprint.get("/tiles/<int(max=30):z>/<int(max=1073741824):x>/<int(max=1073741824):y>.png")
@blueprint.doc(security=[])
@blueprint.response(200, {"type": "string", "format": "binary"}, content_type="image/png")
def get_tile(z: int, x: int, y: int) -> Response:
    """Get a map tile by its XYZ address."""
    headers = {"Cache-Control": f"public, max-age={TILE_MAX_AGE_SECONDS}"}
    return Response(tiles.read_tile(z, x, y), mimetype="image/png", headers=headers)
