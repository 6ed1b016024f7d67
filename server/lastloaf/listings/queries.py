from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, SQLColumnExpression, and_, select
from sqlalchemy.orm import joinedload

from lastloaf.accounts.models import User
from lastloaf.api.pagination import Page, paginate
from lastloaf.database import db, get_current_time
from lastloaf.errors import NotFoundError
from lastloaf.listings.models import IS_ACTIVE, IS_CURRENT, IS_UNEXPIRED, Listing, ListingStatus
from lastloaf.stores.models import Store, StoreStatus


class ListingGroup(StrEnum):
    CURRENT = "current"
    DRAFTS = "drafts"
    ENDED = "ended"


GROUP_CONDITIONS = {
    ListingGroup.CURRENT: and_(IS_CURRENT),
    ListingGroup.DRAFTS: and_(IS_UNEXPIRED, Listing.status == ListingStatus.DRAFT),
    ListingGroup.ENDED: and_(Listing.status == ListingStatus.EXPIRED, Listing.deleted_at.is_(None)),
}


def build_on_sale_condition(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """The caller adds the condition that the store is active."""
    return and_(IS_ACTIVE, Listing.quantity_left > 0, Listing.available_until > now)


def is_on_sale(listing: Listing) -> bool:
    return (
        listing.status is ListingStatus.ACTIVE
        and listing.quantity_left > 0
        and listing.available_until > get_current_time()
        and listing.store.status is StoreStatus.ACTIVE
    )


def build_allergen_condition(
    excluded_allergens: Sequence[str] | SQLColumnExpression[Sequence[str]],
) -> ColumnElement[bool]:
    """Match listings declared free of `excluded_allergens`; undeclared ones never match."""
    return and_(
        Listing.allergens.is_not(None),
        ~Listing.allergens.overlap(excluded_allergens),
        ~Listing.may_contain_allergens.overlap(excluded_allergens),
    )


def get_visible_listing(listing_id: UUID, viewer: User) -> Listing:
    """Return a listing that is not deleted; a draft only to its owner."""
    listing = db.session.get(Listing, listing_id, options=[joinedload(Listing.store)])
    if (
        listing is None
        or listing.deleted_at is not None
        or (listing.status is ListingStatus.DRAFT and listing.store.owner_id != viewer.id)
    ):
        raise NotFoundError(f"listing {listing_id} does not exist")
    return listing


def get_owned_listing(listing_id: UUID, owner: User) -> Listing:
    listing = get_visible_listing(listing_id, owner)
    if listing.store.owner_id != owner.id:
        raise NotFoundError(f"listing {listing_id} does not exist")
    return listing


def lock_listings(*conditions: ColumnElement[bool]) -> Sequence[Listing]:
    """Lock and reload listings in id order, the order that stock changes use."""
    statement = select(Listing).where(*conditions).order_by(Listing.id)
    return db.session.scalars(
        statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    ).all()


def list_store_listings(
    store: Store, group: ListingGroup, cursor: str | None, limit: int
) -> Page[Listing]:
    statement = select(Listing).where(Listing.store_id == store.id, GROUP_CONDITIONS[group])
    return paginate(
        statement,
        [Listing.pickup_start, Listing.id],
        cursor,
        limit,
        descending=group is ListingGroup.ENDED,
    )
