"""Spherical geometry."""

from dataclasses import dataclass
from math import asin, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


@dataclass(frozen=True)
class Point:
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float


def calculate_distance_km(start: Point, end: Point) -> float:
    """Return the haversine distance."""
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))


def build_bounding_boxes(center: Point, radius_km: float) -> list[BoundingBox]:
    """Cover the circle with one box, or with two where it crosses the antimeridian."""
    angle = radius_km / EARTH_RADIUS_KM
    south, north = center.lat - degrees(angle), center.lat + degrees(angle)
    if south <= -90 or north >= 90:
        return [BoundingBox(-180.0, south, 180.0, north)]

    lng_offset = degrees(asin(sin(angle) / cos(radians(center.lat))))
    west, east = center.lng - lng_offset, center.lng + lng_offset
    boxes = [BoundingBox(west, south, east, north)]
    if west <= -180:
        boxes.append(BoundingBox(west + 360, south, 180.0, north))
    if east >= 180:
        boxes.append(BoundingBox(-180.0, south, east - 360, north))
    return boxes
