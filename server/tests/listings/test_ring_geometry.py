from math import asin, atan2, cos, degrees, radians, sin

from hypothesis import assume, given
from hypothesis import strategies as st

from lastloaf.geo.points import EARTH_RADIUS_KM, BoundingBox, Point, calculate_distance_km
from lastloaf.listings.ring_geometry import cover_ring


def calculate_destination(start: Point, bearing: float, distance_km: float) -> Point:
    angle, start_lat = distance_km / EARTH_RADIUS_KM, radians(start.lat)
    sin_lat = sin(start_lat) * cos(angle) + cos(start_lat) * sin(angle) * cos(bearing)
    lng_offset = atan2(
        sin(bearing) * sin(angle) * cos(start_lat), cos(angle) - sin(start_lat) * sin_lat
    )
    lng = (start.lng + degrees(lng_offset) + 180) % 360 - 180
    return Point(degrees(asin(max(-1, min(sin_lat, 1)))), lng)


def is_covered(boxes: list[BoundingBox], point: Point) -> bool:
    return any(
        box.west <= point.lng <= box.east and box.south <= point.lat <= box.north for box in boxes
    )


@given(
    lat=st.floats(-90, 90) | st.floats(89.7, 90) | st.floats(-90, -89.7),
    lng=st.floats(-180, 180) | st.floats(179.8, 180) | st.floats(-180, -179.8),
    bearing=st.floats(0, 6.3),
    distance_km=st.floats(0.1, 25),
)
def test_thinnest_ring_covers_a_point_on_it(
    lat: float, lng: float, bearing: float, distance_km: float
) -> None:
    center = Point(lat, lng)
    point = calculate_destination(center, bearing, distance_km)
    exact_distance_km = calculate_distance_km(center, point)
    assume(exact_distance_km >= 0.05)

    assert is_covered(cover_ring(center, exact_distance_km, exact_distance_km), point)


def test_thin_ring_leaves_out_its_interior() -> None:
    center = Point(37.77, -122.44)

    assert not is_covered(cover_ring(center, 10, 10.2), calculate_destination(center, 1, 6))
