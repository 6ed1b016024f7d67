"""Bounding boxes that cover a ring on the sphere, for lookups in a GiST point index."""

from collections.abc import Iterator
from itertools import pairwise
from math import asin, cos, degrees, radians, sin, sqrt

from lastloaf.geo.points import EARTH_RADIUS_KM, BoundingBox, Point, build_bounding_boxes

# Absorbs floating-point differences between this module and PostgreSQL.
PADDING_KM = 0.001
STRIP_COUNT = 16


def cover_ring(center: Point, inner_km: float, outer_km: float) -> list[BoundingBox]:
    """Return boxes that contain every point between `inner_km` and `outer_km` from `center`.

    A thin ring is cut into latitude strips with one box on each side, which leave out most of
    its interior. That keeps a deep page from reading the rows of all earlier pages.
    """
    if inner_km < outer_km / 2:
        return build_bounding_boxes(center, outer_km + PADDING_KM)

    inner_angle = (inner_km - PADDING_KM) / EARTH_RADIUS_KM
    outer_angle = (outer_km + PADDING_KM) / EARTH_RADIUS_KM
    edges = [
        clamp_value(center.lat + degrees(outer_angle) * (2 * index / STRIP_COUNT - 1), -90, 90)
        for index in range(STRIP_COUNT + 1)
    ]
    widest_lat = degrees(asin(clamp_value(sin(radians(center.lat)) / cos(outer_angle), -1, 1)))

    boxes: list[BoundingBox] = []
    for south, north in pairwise(edges):
        outer = get_lng_offset(center, outer_angle, clamp_value(widest_lat, south, north))
        inner = min(get_lng_offset(center, inner_angle, edge) for edge in (south, north))
        boxes += wrap_box(BoundingBox(center.lng - outer, south, center.lng - inner, north))
        boxes += wrap_box(BoundingBox(center.lng + inner, south, center.lng + outer, north))
    return boxes


def get_lng_offset(center: Point, angle: float, lat: float) -> float:
    """Return the degrees of longitude, 0 to 180, that a circle spans on each side at `lat`."""
    haversine = (sin(angle / 2) ** 2 - sin(radians(lat - center.lat) / 2) ** 2) / (
        cos(radians(center.lat)) * cos(radians(lat))
    )
    return degrees(2 * asin(sqrt(clamp_value(haversine, 0, 1))))


def wrap_box(box: BoundingBox) -> Iterator[BoundingBox]:
    """Yield the box, and its copy on the other side if it reaches the antimeridian."""
    yield box
    if box.west <= -180:
        yield box._replace(west=box.west + 360, east=box.east + 360)
    if box.east >= 180:
        yield box._replace(west=box.west - 360, east=box.east - 360)


def clamp_value(value: float, minimum: float, maximum: float) -> float:
    return max(minimum, min(value, maximum))
