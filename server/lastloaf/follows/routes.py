from typing import Any
from uuid import UUID

from flask import Response

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, PageQuerySchema, build_page_schema
from lastloaf.follows import following
from lastloaf.follows.schemas import FollowSchema
from lastloaf.listings.models import Listing
from lastloaf.listings.schemas import ListingSummaryPageSchema, OffersQuerySchema
from lastloaf.listings.summaries import list_offers
from lastloaf.stores.models import Store
from lastloaf.stores.queries import get_store
from lastloaf.stores.schemas import StoreSchema

blueprint = Blueprint("follows", __name__)


@blueprint.get("/stores/<uuid:store_id>/follow")
@login_required
@blueprint.response(200, FollowSchema)
def get_follow(store_id: UUID) -> dict[str, bool]:
    """Tell whether the user follows the store."""
    return {"is_following": following.is_following(get_current_user(), get_store(store_id))}


@blueprint.put("/stores/<uuid:store_id>/follow")
@login_required
@blueprint.response(200, FollowSchema)
def follow_store(store_id: UUID) -> dict[str, bool]:
    """Follow the store, to see its offers and be alerted to new ones."""
    following.follow_store(get_current_user(), get_store(store_id))
    return {"is_following": True}


@blueprint.delete("/stores/<uuid:store_id>/follow")
@login_required
@blueprint.response(200, FollowSchema)
def unfollow_store(store_id: UUID) -> dict[str, bool]:
    """Stop following the store."""
    following.unfollow_store(get_current_user(), get_store(store_id))
    return {"is_following": False}


@blueprint.get("/following/stores")
@login_required
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(StoreSchema))
def list_followed_stores(cursor: str | None, limit: int) -> Page[Store]:
    """List the followed stores, most recently followed first."""
    return following.list_followed_stores(get_current_user(), cursor, limit)


@blueprint.get("/following/listings")
@login_required
@blueprint.arguments(OffersQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ListingSummaryPageSchema)
def list_followed_listings(**query: Any) -> Response:
    """List the followed stores' offers, earliest pickup first."""
    store_ids = following.select_followed_store_ids(get_current_user())
    return list_offers(Listing.store_id.in_(store_ids), **query)
