"""The operator's routes. browse_routes.py has the buyer's."""

from datetime import datetime
from typing import Any
from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page
from lastloaf.listings import editing, queries, relisting
from lastloaf.listings.models import Listing
from lastloaf.listings.request_schemas import CreateListingSchema, RelistSchema, UpdateListingSchema
from lastloaf.listings.schemas import (
    ListingPageSchema,
    ListingSchema,
    RelistSuggestionsSchema,
    StoreListingsQuerySchema,
)
from lastloaf.stores.queries import get_owned_store
from lastloaf.stores.windows import PickupWindow, get_next_default_window

blueprint = Blueprint("listings", __name__)


@blueprint.get("/stores/<uuid:store_id>/listings")
@login_required
@blueprint.arguments(StoreListingsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, ListingPageSchema)
def list_store_listings(store_id: UUID, **query: Any) -> Page[Listing]:
    """List the store's current, draft or ended listings."""
    return queries.list_store_listings(get_owned_store(store_id, get_current_user()), **query)


@blueprint.post("/stores/<uuid:store_id>/listings")
@login_required
@blueprint.arguments(CreateListingSchema, as_kwargs=True)
@blueprint.response(201, ListingSchema)
def create_listing(store_id: UUID, **fields: Any) -> Listing:
    """Create a listing with the status `draft` or `active`."""
    return editing.create_listing(get_owned_store(store_id, get_current_user()), **fields)


@blueprint.patch("/listings/<uuid:listing_id>")
@login_required
@blueprint.arguments(UpdateListingSchema(partial=True), as_kwargs=True)
@blueprint.response(200, ListingSchema)
def update_listing(listing_id: UUID, **changes: Any) -> Listing:
    """Edit a listing. The status `active` publishes or resumes it, and `paused` pauses it."""
    listing = queries.get_owned_listing(listing_id, get_current_user())
    return editing.update_listing(listing, **changes)


@blueprint.delete("/listings/<uuid:listing_id>")
@login_required
@blueprint.response(204)
def delete_listing(listing_id: UUID) -> None:
    """Delete a listing. Its orders are unaffected."""
    editing.delete_listing(queries.get_owned_listing(listing_id, get_current_user()))


@blueprint.get("/stores/<uuid:store_id>/relist-suggestions")
@login_required
@blueprint.response(200, RelistSuggestionsSchema)
def get_relist_suggestions(store_id: UUID) -> dict[str, object]:
    """Get previous listings that are not on sale now, and the next valid default window."""
    store = get_owned_store(store_id, get_current_user())
    window = get_next_default_window(store)
    return {
        "items": relisting.list_relist_suggestions(store),
        "pickup_start": window.start,
        "pickup_end": window.end,
    }


@blueprint.post("/stores/<uuid:store_id>/relist")
@login_required
@blueprint.arguments(RelistSchema, as_kwargs=True)
@blueprint.response(201, ListingPageSchema)
def relist_listings(
    store_id: UUID, items: list[dict[str, Any]], pickup_start: datetime, pickup_end: datetime
) -> Page[Listing]:
    """Publish copies of previous listings, all or none. A repeated request publishes once."""
    store = get_owned_store(store_id, get_current_user())
    quantities = {item["listing_id"]: item["quantity"] for item in items}
    window = PickupWindow(pickup_start, pickup_end)
    return Page(relisting.relist_listings(store, quantities, window))
