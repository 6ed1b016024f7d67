import pytest

from lastloaf.geo.points import Point, build_bounding_boxes, calculate_distance_km


def test_distance_from_paris_to_london() -> None:
    distance_km = calculate_distance_km(Point(48.8566, 2.3522), Point(51.5074, -0.1278))

    assert distance_km == pytest.approx(343.6, abs=0.1)


def test_bounding_box_is_split_at_the_antimeridian() -> None:
    _, wrapped_box = build_bounding_boxes(Point(0, 179.99), radius_km=25)

    assert (wrapped_box.west, wrapped_box.east) == pytest.approx((-180, -179.785), abs=0.001)


def test_bounding_box_near_a_pole_covers_all_longitudes() -> None:
    [box] = build_bounding_boxes(Point(89.9, 10), radius_km=25)

    assert (box.west, box.east) == (-180, 180)
