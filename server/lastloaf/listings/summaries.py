"""Pages of ListingSummary.

These are the busiest responses, so they are built from plain rows without the ORM or marshmallow.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from flask import Response, jsonify
from sqlalchemy import ColumnElement, Row, Select, Text, and_, cast, select, tuple_

from lastloaf.api.pagination import DEFAULT_PAGE_SIZE, decode_cursor, encode_cursor
from lastloaf.database import db, get_current_time
from lastloaf.geo.points import Point
from lastloaf.listings.models import IS_ACTIVE, Listing, calculate_percent_saved
from lastloaf.listings.photo_urls import build_card_photo_url
from lastloaf.listings.queries import build_allergen_condition, build_on_sale_condition
from lastloaf.listings.ring_search import get_rounded_distance_km
from lastloaf.stores.models import Store, StoreStatus

CURSOR_SCOPE = "offers"
LISTING_COLUMNS = (
    Listing.id,
    Listing.store_id,
    Listing.title,
    Listing.category,
    cast(Listing.photo_ids[1], Text).label("cover_photo_id"),
    Listing.original_price_cents,
    Listing.price_cents,
    Listing.currency,
    Listing.quantity_left,
    Listing.pickup_start,
    Listing.pickup_end,
)
STORE_COLUMNS = (
    cast(Store.id, Text).label("store_id_text"),
    Store.name.label("store_name"),
    Store.time_zone,
)


def serialize_summary(row: Row[*tuple[Any, ...]], distance_km: float | None) -> dict[str, object]:
    """Match ListingSummarySchema, from a row of LISTING_COLUMNS and STORE_COLUMNS."""
    return {
        "id": str(row.id),
        "title": row.title,
        "category": row.category,
        "cardPhotoUrl": build_card_photo_url(row.cover_photo_id),
        "originalPriceCents": row.original_price_cents,
        "priceCents": row.price_cents,
        "currency": row.currency,
        "percentSaved": calculate_percent_saved(row.original_price_cents, row.price_cents),
        "quantityLeft": row.quantity_left,
        "pickupStart": row.pickup_start.isoformat().replace("+00:00", "Z"),
        "pickupEnd": row.pickup_end.isoformat().replace("+00:00", "Z"),
        "distanceKm": distance_km,
        "store": {"id": row.store_id_text, "name": row.store_name, "timeZone": row.time_zone},
    }


def select_sorted_keys(
    condition: ColumnElement[bool], cursor: str | None
) -> Select[datetime, UUID, UUID]:
    """Sort from ix_listings_unexpired alone, so that only a page's rows are read from the table."""
    sort_key = (Listing.pickup_start, Listing.id)
    statement = select(*sort_key, Listing.store_id).where(condition, IS_ACTIVE).order_by(*sort_key)
    if cursor:
        pickup_start, listing_id = decode_cursor(cursor, CURSOR_SCOPE)
        last_key = (datetime.fromisoformat(pickup_start), UUID(listing_id))
        statement = statement.where(tuple_(*sort_key) > last_key)
    return statement


def list_offers(
    condition: ColumnElement[bool],
    *,
    lat: float | None = None,
    lng: float | None = None,
    excluded_allergens: Sequence[str] = (),
    cursor: str | None = None,
    limit: int = DEFAULT_PAGE_SIZE,
) -> Response:
    """Return the on-sale listings that match `condition`, earliest pickup first."""
    keys = select_sorted_keys(condition, cursor).subquery()
    # With store_id, the join reads the index pages that the sort has just cached.
    is_key_row = and_(Listing.store_id == keys.c.store_id, Listing.id == keys.c.id)
    statement = (
        select(*LISTING_COLUMNS, *STORE_COLUMNS, Listing.lat, Listing.lng)
        .join_from(keys, Listing, is_key_row)
        .join(Listing.store)
        .where(build_on_sale_condition(get_current_time()), Store.status == StoreStatus.ACTIVE)
    )
    if excluded_allergens:
        statement = statement.where(build_allergen_condition(excluded_allergens))

    rows = db.session.execute(
        statement.order_by(keys.c.pickup_start, keys.c.id).limit(limit + 1)
    ).all()
    origin = None if lat is None or lng is None else Point(lat, lng)
    items = [
        serialize_summary(row, get_rounded_distance_km(origin, Point(row.lat, row.lng)))
        for row in rows[:limit]
    ]
    next_cursor = None
    if len(rows) > limit:
        last_row = rows[limit - 1]
        next_cursor = encode_cursor([last_row.pickup_start, last_row.id], CURSOR_SCOPE)
    return jsonify(items=items, nextCursor=next_cursor)
