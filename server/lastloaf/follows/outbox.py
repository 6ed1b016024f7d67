from sqlalchemy import exists, select

from lastloaf.database import db
from lastloaf.follows.models import Follow, OfferAlert
from lastloaf.follows.tasks import send_offer_alert
from lastloaf.listings.models import Listing
from lastloaf.listings.signals import AnnouncementReason


def add_offer_alert(listing: Listing, reason: AnnouncementReason) -> None:
    """Add one row to the operator's transaction, however many followers the store has."""
    if db.session.scalar(select(exists().where(Follow.store_id == listing.store_id))):
        OfferAlert(listing_id=listing.id, reason=reason).add_and_enqueue(send_offer_alert)
