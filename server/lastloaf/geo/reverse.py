"""Find the towns around a point."""

from operator import itemgetter

from sqlalchemy import func, select

from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.geo.models import Town
from lastloaf.geo.points import Point, calculate_distance_km

MAX_TOWN_DISTANCE_KM = 300
# The index orders by degrees, not kilometres, so several towns are fetched and compared.
NEIGHBOR_COUNT = 30


def list_nearby_towns(point: Point) -> list[tuple[float, Town]]:
    """Return (distance_km, town) pairs, nearest first."""
    degree_distance = func.point(Town.lng, Town.lat).op("<->")(func.point(point.lng, point.lat))
    towns = db.session.scalars(select(Town).order_by(degree_distance).limit(NEIGHBOR_COUNT))
    pairs = [(calculate_distance_km(point, town.point), town) for town in towns]
    return sorted((pair for pair in pairs if pair[0] <= MAX_TOWN_DISTANCE_KM), key=itemgetter(0))


def find_nearest_town(point: Point) -> Town | None:
    return next((town for _, town in list_nearby_towns(point)), None)


def get_enclosing_town(point: Point) -> Town:
    """Estimate which town `point` is in: a larger town reaches further from its centre."""
    nearby_towns = list_nearby_towns(point)
    if not nearby_towns:
        raise NotFoundError(f"no town is within {MAX_TOWN_DISTANCE_KM} km of the point")
    _, nearest_town = nearby_towns[0]
    weighted_distances = {
        town: distance_km / (town.population + 1) ** 0.25
        for distance_km, town in nearby_towns
        # A city across a border must not claim the point.
        if town.time_zone == nearest_town.time_zone
    }
    return min(weighted_distances, key=lambda town: weighted_distances[town])
