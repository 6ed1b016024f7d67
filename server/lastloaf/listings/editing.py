"""Creating, updating and deleting a listing for its operator. Each of the three commits."""

from typing import Any, NamedTuple

from sqlalchemy import and_

from lastloaf.database import db, get_current_time
from lastloaf.errors import ConflictError, InvalidFieldError, NotFoundError
from lastloaf.listings import rules
from lastloaf.listings.announcements import announce_offer
from lastloaf.listings.models import IS_UNEXPIRED, Listing, ListingStatus
from lastloaf.listings.photos import attach_photos
from lastloaf.listings.queries import lock_listings
from lastloaf.listings.signals import AnnouncementReason, allergens_added, listing_deleted
from lastloaf.listings.stock import sync_stock_status
from lastloaf.stores.models import Store
from lastloaf.stores.queries import lock_store_for_editing

# Requested status -> the statuses that it can be requested from.
STATUS_SOURCES = {
    ListingStatus.DRAFT: {ListingStatus.DRAFT},
    ListingStatus.ACTIVE: set(ListingStatus) - {ListingStatus.EXPIRED},
    ListingStatus.PAUSED: set(ListingStatus) - {ListingStatus.DRAFT, ListingStatus.EXPIRED},
}


class ListingSnapshot(NamedTuple):
    status: ListingStatus
    price_cents: int
    allergens: set[str]
    may_contain_allergens: set[str]


def create_listing(store: Store, *, status: ListingStatus, **fields: Any) -> Listing:
    lock_store_for_editing(store)
    listing = Listing(store=store, currency=store.currency, status=ListingStatus.DRAFT, **fields)
    listing.quantity_left = listing.quantity_total
    listing.available_until = listing.available_until or listing.pickup_end
    normalize_declarations(listing)
    rules.validate_listing(listing)
    change_status(listing, status)
    attach_photos(store.owner_id, listing.photo_ids)
    db.session.add(listing)
    announce_offer(listing, AnnouncementReason.NEW_OFFER)
    db.session.commit()
    return listing


def update_listing(
    listing: Listing, *, status: ListingStatus | None = None, **changes: Any
) -> Listing:
    lock_listing_for_editing(listing)
    attach_photos(listing.store.owner_id, changes.get("photo_ids", []))
    previous = build_snapshot(listing)
    previous_start, previous_available_until = listing.pickup_start, listing.available_until

    apply_changes(listing, changes)
    rules.validate_listing(listing)
    if listing.status is not ListingStatus.DRAFT:
        if listing.pickup_start != previous_start:
            rules.validate_lead_time(listing.pickup_start)
        if listing.available_until != previous_available_until:
            rules.validate_still_available(listing)
    if status is not None:
        change_status(listing, status)
    sync_stock_status(listing)

    send_change_signals(listing, previous)
    db.session.commit()
    return listing


def delete_listing(listing: Listing) -> None:
    lock_listing_for_editing(listing)
    listing.status = ListingStatus.EXPIRED
    listing.deleted_at = get_current_time()
    db.session.flush()
    listing_deleted.send(listing)
    db.session.commit()


def copy_store_fields(store: Store) -> None:
    for listing in lock_listings(and_(IS_UNEXPIRED, Listing.store_id == store.id)):
        listing.copy_search_fields()
        # Only drafts can be affected: the country is locked before a store becomes active.
        listing.currency = store.currency


def lock_listing_for_editing(listing: Listing) -> None:
    lock_store_for_editing(listing.store)
    if not lock_listings(Listing.id == listing.id, Listing.deleted_at.is_(None)):
        raise NotFoundError(f"listing {listing.id} does not exist")


def apply_changes(listing: Listing, changes: dict[str, Any]) -> None:
    quantity_sold = listing.quantity_total - listing.quantity_left
    if changes.get("quantity_total", quantity_sold) < quantity_sold:
        message = f"quantityTotal {changes['quantity_total']} is below the {quantity_sold} sold"
        raise InvalidFieldError("quantityTotal", "belowQuantitySold", message)
    if listing.available_until == listing.pickup_end:
        # A defaulted availableUntil follows pickupEnd.
        changes = {"available_until": None} | changes

    for name, value in changes.items():
        setattr(listing, name, value)
    listing.quantity_left = listing.quantity_total - quantity_sold
    listing.available_until = listing.available_until or listing.pickup_end
    normalize_declarations(listing)
    listing.copy_search_fields()


def normalize_declarations(listing: Listing) -> None:
    listing.may_contain_allergens = [
        allergen
        for allergen in listing.may_contain_allergens or []
        if allergen not in (listing.allergens or [])
    ]
    if listing.expiry_date is None:
        listing.expiry_type = None


def change_status(listing: Listing, status: ListingStatus) -> None:
    if listing.status not in STATUS_SOURCES.get(status, ()):
        message = f"listing {listing.id} cannot change from {listing.status} to {status}"
        raise ConflictError(message, code="invalidListingStatus")
    if status is ListingStatus.ACTIVE:
        rules.require_active_store(listing.store)
        if listing.status is ListingStatus.DRAFT:
            rules.validate_lead_time(listing.pickup_start)
            listing.published_at = get_current_time()
        rules.validate_still_available(listing)
    listing.status = status


def build_snapshot(listing: Listing) -> ListingSnapshot:
    return ListingSnapshot(
        status=listing.status,
        price_cents=listing.price_cents,
        allergens=set(listing.allergens or []),
        may_contain_allergens=set(listing.may_contain_allergens),
    )


def send_change_signals(listing: Listing, previous: ListingSnapshot) -> None:
    db.session.flush()
    current = build_snapshot(listing)
    added_allergens = (
        current.allergens | (current.may_contain_allergens - previous.may_contain_allergens)
    ) - previous.allergens
    if added_allergens:
        allergens_added.send(listing, allergens=sorted(added_allergens))

    if previous.status is ListingStatus.DRAFT:
        announce_offer(listing, AnnouncementReason.NEW_OFFER)
    elif previous.status is ListingStatus.SOLD_OUT:
        announce_offer(listing, AnnouncementReason.RESTOCK)
    elif current.price_cents < previous.price_cents:
        announce_offer(listing, AnnouncementReason.PRICE_DROP)
