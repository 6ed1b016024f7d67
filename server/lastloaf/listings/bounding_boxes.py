"""Longitude-latitude boxes that cover a ring on the sphere, for lookups in a GiST point index."""

from collections.abc import Iterator
from itertools import pairwise
from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
# Absorbs floating-point differences between this module and PostgreSQL.
PADDING_KM = 0.001
THIN_RING_STRIP_COUNT = 12


class Box(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def cover_ring(lat: float, lng: float, inner_km: float, outer_km: float) -> list[Box]:
    """Return boxes that contain every point between `inner_km` and `outer_km` of the centre.

    A thin ring is cut into latitude strips with one box on each side, which leave out most of
    its interior. That keeps a deep page from reading the rows of all earlier pages.
    """
    inner_angle = max(inner_km - PADDING_KM, 0) / EARTH_RADIUS_KM
    outer_angle = (outer_km + PADDING_KM) / EARTH_RADIUS_KM
    strip_count = THIN_RING_STRIP_COUNT if inner_km > outer_km / 2 else 1
    strip_height = 2 * degrees(outer_angle) / strip_count
    edges = [
        _clamp(lat - degrees(outer_angle) + index * strip_height, -90, 90)
        for index in range(strip_count + 1)
    ]
    widest_lat = degrees(asin(_clamp(sin(radians(lat)) / cos(outer_angle), -1, 1)))

    boxes: list[Box] = []
    for south, north in pairwise(edges):
        outer_width = _get_half_width(lat, outer_angle, _clamp(widest_lat, south, north))
        inner_width = min(_get_half_width(lat, inner_angle, edge) for edge in (south, north))
        if inner_width == 0:
            boxes += _wrap_box(Box(lng - outer_width, south, lng + outer_width, north))
        else:
            boxes += _wrap_box(Box(lng - outer_width, south, lng - inner_width, north))
            boxes += _wrap_box(Box(lng + inner_width, south, lng + outer_width, north))
    return boxes


def _get_half_width(center_lat: float, angle: float, lat: float) -> float:
    """Return the degrees of longitude that a circle spans on each side at `lat`: 0 to 180."""
    haversine = (sin(angle / 2) ** 2 - sin(radians(lat - center_lat) / 2) ** 2) / (
        cos(radians(center_lat)) * cos(radians(lat))
    )
    return degrees(2 * asin(sqrt(_clamp(haversine, 0, 1))))


def _wrap_box(box: Box) -> Iterator[Box]:
    """Yield the box, and its copy on the other side if it reaches the antimeridian."""
    yield box
    if box.west <= -180:
        yield box._replace(west=box.west + 360, east=box.east + 360)
    if box.east >= 180:
        yield box._replace(west=box.west - 360, east=box.east - 360)


def _clamp(value: float, minimum: float, maximum: float) -> float:
    return max(minimum, min(value, maximum))
