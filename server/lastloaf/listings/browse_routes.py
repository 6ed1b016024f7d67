"""The buyer's routes."""

from typing import Any
from uuid import UUID

from flask import Response, jsonify

from lastloaf.accounts.authentication import get_current_user, login_required, token_required
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, build_page_schema
from lastloaf.connections import without_transaction
from lastloaf.geo.points import Point
from lastloaf.listings import nearby, store_map
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import get_visible_listing
from lastloaf.listings.ring_search import get_rounded_distance_km
from lastloaf.listings.schemas import (
    AreaQuerySchema,
    ListingSchema,
    ListingSummaryPageSchema,
    MapStoreSchema,
    NearbyQuerySchema,
    OffersQuerySchema,
    OptionalOriginQuerySchema,
)
from lastloaf.listings.summaries import list_offers
from lastloaf.stores.queries import get_store

blueprint = Blueprint("offers", __name__)
listing_schema = ListingSchema()


@blueprint.get("/listings")
@without_transaction
@token_required
@blueprint.arguments(NearbyQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ListingSummaryPageSchema)
def list_nearby_listings(lat: float, lng: float, **query: Any) -> Response:
    """List the offers within a radius by rounded distance, pickup start and id."""
    return nearby.list_nearby_offers(Point(lat, lng), **query)


@blueprint.get("/listings/<uuid:listing_id>")
@without_transaction
@login_required
@blueprint.arguments(OptionalOriginQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ListingSchema)
def get_listing(listing_id: UUID, **coordinates: float) -> Response:
    """Get a listing in any status. Only its owner can get a draft."""
    listing = get_visible_listing(listing_id, get_current_user())
    origin = Point(**coordinates) if coordinates else None
    distance_km = get_rounded_distance_km(origin, listing.store.point)
    return jsonify(listing_schema.dump(listing) | {"distanceKm": distance_km})


@blueprint.get("/stores/<uuid:store_id>/offers")
@without_transaction
@token_required
@blueprint.arguments(OffersQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, ListingSummaryPageSchema)
def list_store_offers(store_id: UUID, **query: Any) -> Response:
    """List what a store has on sale now."""
    return list_offers(Listing.store_id == get_store(store_id).id, **query)


@blueprint.get("/map/stores")
@without_transaction
@token_required
@blueprint.arguments(AreaQuerySchema(), location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(MapStoreSchema))
def list_map_stores(lat: float, lng: float, radius_km: float) -> Page[store_map.MapStore]:
    """List the 100 nearest stores that have offers."""
    return Page(store_map.list_map_stores(Point(lat, lng), radius_km))
