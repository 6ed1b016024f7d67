"""The nearest stores that have offers."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from lastloaf.geo.points import Point
from lastloaf.listings.models import Listing
from lastloaf.listings.ring_search import HECTOMETRES_PER_KM, collect_rows, select_ring_listings
from lastloaf.stores.models import Store, StoreStatus, StoreType

MAX_MAP_STORE_COUNT = 100


@dataclass(frozen=True)
class MapStore:
    id: UUID
    name: str
    type: StoreType
    point: Point
    distance_km: float
    listing_count: int


def list_map_stores(center: Point, radius_km: float) -> list[MapStore]:
    rows = collect_rows(
        build_statement(), {}, center=center, radius_km=radius_km, row_count=MAX_MAP_STORE_COUNT
    )
    return [
        MapStore(
            id=row.id,
            name=row.name,
            type=row.type,
            point=Point(row.lat, row.lng),
            distance_km=row.distance_hm / HECTOMETRES_PER_KM,
            listing_count=row.listing_count,
        )
        for row in rows
    ]


@cache
def build_statement() -> Select[Any]:
    candidates, is_in_ring = select_ring_listings((Listing.store_id,))
    sort_columns = (candidates.c.distance_hm, candidates.c.store_id)
    counts = (
        select(*sort_columns, func.count().label("listing_count"))
        .where(is_in_ring)
        .group_by(*sort_columns)
        .order_by(*sort_columns)
        .subquery()
    )
    return (
        select(Store.id, Store.name, Store.type, Store.lat, Store.lng, counts)
        .join(counts, counts.c.store_id == Store.id)
        .where(Store.status == StoreStatus.ACTIVE)
        .order_by(counts.c.distance_hm, counts.c.store_id)
        .limit(bindparam("row_count"))
    )
