"""The part of account deletion that concerns the store, its listings and photos."""

from sqlalchemy import func, update

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.listings.models import Listing, ListingStatus
from lastloaf.listings.photos import expire_photos
from lastloaf.stores.lifecycle import anonymize_store
from lastloaf.stores.queries import find_store_by_owner


def erase_catalog(user: User) -> None:
    """Erase what `user` published. The caller commits, then calls delete_expired_photos."""
    if store := find_store_by_owner(user):
        anonymize_store(store)
        db.session.execute(
            update(Listing)
            .where(Listing.store_id == store.id)
            .values(
                status=ListingStatus.EXPIRED,
                deleted_at=func.coalesce(Listing.deleted_at, get_current_time()),
                title="",
                description="",
                search_text="",
                photo_ids=[],
            )
        )
    expire_photos(user)
