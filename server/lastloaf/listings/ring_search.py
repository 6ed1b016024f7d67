"""Reading listings in distance order by querying ever wider rings around a point.

Distances are whole hectometres (`_hm`), the 0.1 km to which the API rounds and by which it sorts.
"""

from collections.abc import Mapping
from math import floor
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Row,
    Select,
    Subquery,
    bindparam,
    cast,
    literal_column,
    select,
    text,
)

from lastloaf.database import db, get_current_time
from lastloaf.geo.points import EARTH_RADIUS_KM, Point, calculate_distance_km
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import build_on_sale_condition
from lastloaf.listings.ring_geometry import cover_ring

HECTOMETRES_PER_KM = 10
FIRST_RING_WIDTH_HM = 4
RING_GROWTH_FACTOR = 4

# calculate_distance_km in SQL, from the parameters `lat` and `lng`, rounded half up.
DISTANCE_HM = text(
    f"""floor(0.5 + {2 * EARTH_RADIUS_KM * HECTOMETRES_PER_KM} * asin(sqrt(
        sin(radians(listings.lat - :lat) / 2) ^ 2
        + cos(radians(listings.lat)) * cos(radians(:lat))
            * sin(radians(listings.lng - :lng) / 2) ^ 2
    )))"""
).bindparams(bindparam("lat", type_=Double), bindparam("lng", type_=Double))
# The subquery hides the number of boxes. PostgreSQL would otherwise plan every execution again.
IS_IN_BOXES = text("point(listings.lng, listings.lat) <@ ANY(CAST((SELECT :boxes) AS box[]))")


def get_rounded_distance_km(start: Point | None, end: Point) -> float | None:
    if start is None:
        return None
    return floor(0.5 + calculate_distance_km(start, end) * HECTOMETRES_PER_KM) / HECTOMETRES_PER_KM


def select_ring_listings(
    columns: tuple[Any, ...], *conditions: ColumnElement[bool]
) -> tuple[Subquery, ColumnElement[bool]]:
    """Return on-sale listings with `distance_hm`, and the condition that they are in the ring."""
    candidates = (
        select(*columns, cast(DISTANCE_HM, Integer).label("distance_hm"))
        .where(
            IS_IN_BOXES,
            build_on_sale_condition(bindparam("now", type_=Listing.available_until.type)),
            *conditions,
        )
        # OFFSET keeps PostgreSQL from inlining the distance into each clause that refers to it.
        .offset(literal_column("0"))
        .subquery()
    )
    return candidates, candidates.c.distance_hm.between(bindparam("min_hm"), bindparam("max_hm"))


def collect_rows(
    statement: Select[Any],
    parameters: Mapping[str, object],
    *,
    center: Point,
    radius_km: float,
    row_count: int,
    start_hm: int = 0,
) -> list[Row[*tuple[Any, ...]]]:
    """Run `statement` on one ring after another until it has returned `row_count` rows.

    `statement` is built on select_ring_listings and is limited by the parameter `row_count`.
    """
    radius_hm = round(radius_km * HECTOMETRES_PER_KM)
    parameters = {**parameters, "lat": center.lat, "lng": center.lng, "now": get_current_time()}
    rows: list[Row[*tuple[Any, ...]]] = []
    # A ring far from the centre is long, so it starts narrower.
    min_hm, width_hm = start_hm, max(FIRST_RING_WIDTH_HM - start_hm // 4, 1)
    while len(rows) < row_count and min_hm <= radius_hm:
        max_hm = min(min_hm + width_hm - 1, radius_hm)
        ring = {
            "min_hm": min_hm,
            "max_hm": max_hm,
            "boxes": format_ring_boxes(center, min_hm, max_hm),
            "row_count": row_count - len(rows),
        }
        rows += db.session.connection().execute(statement, parameters | ring).all()
        min_hm, width_hm = max_hm + 1, width_hm * RING_GROWTH_FACTOR
    return rows


def format_ring_boxes(center: Point, min_hm: int, max_hm: int) -> str:
    """Return a box[] literal that covers every distance that rounds into the range."""
    boxes = cover_ring(
        center, (min_hm - 0.5) / HECTOMETRES_PER_KM, (max_hm + 0.5) / HECTOMETRES_PER_KM
    )
    literals = (f"({west},{south}),({east},{north})" for west, south, east, north in boxes)
    return "{" + ";".join(literals) + "}"
