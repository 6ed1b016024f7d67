from sqlalchemy import select, update

from lastloaf.database import db, get_current_time
from lastloaf.listings.models import IS_CURRENT, Listing, ListingStatus

EXPIRY_BATCH_SIZE = 1000


def expire_listings() -> None:
    """Expire published listings past available_until, committing each batch."""
    # Skipping locked rows rules out a deadlock with an order; the next run takes them.
    due_ids = (
        select(Listing.id)
        .where(IS_CURRENT, Listing.available_until <= get_current_time())
        .order_by(Listing.available_until)
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    )
    while listing_ids := db.session.scalars(due_ids).all():
        db.session.execute(
            update(Listing).where(Listing.id.in_(listing_ids)).values(status=ListingStatus.EXPIRED)
        )
        db.session.commit()
