"""The nearby list, ordered by rounded distance, pickup start and id."""

from collections.abc import Sequence
from datetime import UTC, datetime
from functools import cache
from typing import Any
from uuid import UUID

from flask import Response, jsonify
from sqlalchemy import ColumnElement, Select, bindparam, select, tuple_

from lastloaf.api.pagination import decode_cursor, encode_cursor
from lastloaf.geo.points import Point
from lastloaf.listings.models import Category, Listing
from lastloaf.listings.queries import build_allergen_condition
from lastloaf.listings.ring_search import HECTOMETRES_PER_KM, collect_rows, select_ring_listings
from lastloaf.listings.search_text import build_like_patterns
from lastloaf.listings.summaries import LISTING_COLUMNS, STORE_COLUMNS, serialize_summary
from lastloaf.stores.models import Store, StoreStatus

CURSOR_SCOPE = "nearby"
SORT_COLUMN_NAMES = ("distance_hm", "pickup_start", "id")
FIRST_SORT_KEY = (0, datetime.min.replace(tzinfo=UTC), UUID(int=0))


def list_nearby_offers(
    center: Point,
    *,
    radius_km: float,
    category: Category | None,
    query: str,
    collect_now: bool,
    excluded_allergens: Sequence[str],
    cursor: str | None,
    limit: int,
) -> Response:
    patterns = build_like_patterns(query)
    last_key = parse_cursor(cursor) if cursor else FIRST_SORT_KEY
    statement = build_statement(
        has_category=category is not None,
        pattern_count=len(patterns),
        collect_now=collect_now,
        has_allergen_filter=bool(excluded_allergens),
    )
    parameters = {
        "category": category,
        "excluded_allergens": list(excluded_allergens),
        **{f"pattern_{index}": pattern for index, pattern in enumerate(patterns)},
        **{f"last_{name}": value for name, value in zip(SORT_COLUMN_NAMES, last_key, strict=True)},
    }
    rows = collect_rows(
        statement,
        parameters,
        center=center,
        radius_km=radius_km,
        row_count=limit + 1,
        start_hm=last_key[0],
    )

    items = [serialize_summary(row, row.distance_hm / HECTOMETRES_PER_KM) for row in rows[:limit]]
    next_cursor = None
    if len(rows) > limit:
        sort_key = [getattr(rows[limit - 1], name) for name in SORT_COLUMN_NAMES]
        next_cursor = encode_cursor(sort_key, CURSOR_SCOPE)
    return jsonify(items=items, nextCursor=next_cursor)


def parse_cursor(cursor: str) -> tuple[int, datetime, UUID]:
    distance_hm, pickup_start, listing_id = decode_cursor(cursor, CURSOR_SCOPE)
    return int(distance_hm), datetime.fromisoformat(pickup_start), UUID(listing_id)


# Building a statement costs more than running it, so each combination of filters is built once.
@cache
def build_statement(
    *, has_category: bool, pattern_count: int, collect_now: bool, has_allergen_filter: bool
) -> Select[Any]:
    conditions: list[ColumnElement[bool]] = [
        Listing.search_text.like(bindparam(f"pattern_{index}")) for index in range(pattern_count)
    ]
    if has_category:
        conditions.append(Listing.category == bindparam("category"))
    if collect_now:
        conditions.append(Listing.pickup_start <= bindparam("now"))
    if has_allergen_filter:
        conditions.append(build_allergen_condition(bindparam("excluded_allergens")))

    candidates, is_in_ring = select_ring_listings(LISTING_COLUMNS, *conditions)
    sort_columns = [candidates.c[name] for name in SORT_COLUMN_NAMES]
    last_key = [bindparam(f"last_{column.name}", type_=column.type) for column in sort_columns]
    # Sorting before the join lets LIMIT stop after looking up one page of stores.
    listings = (
        select(candidates)
        .where(is_in_ring, tuple_(*sort_columns) > tuple_(*last_key))
        .order_by(*sort_columns)
        .subquery()
    )
    return (
        select(listings, *STORE_COLUMNS)
        .join(Store, Store.id == listings.c.store_id)
        .where(Store.status == StoreStatus.ACTIVE)
        .order_by(*(listings.c[name] for name in SORT_COLUMN_NAMES))
        .limit(bindparam("row_count"))
    )
