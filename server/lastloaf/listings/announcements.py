from lastloaf.database import db
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import is_on_sale
from lastloaf.listings.signals import AnnouncementReason, offer_announced


def announce_offer(listing: Listing, reason: AnnouncementReason) -> None:
    """Send offer_announced if buyers can buy the listing now."""
    db.session.flush()
    if is_on_sale(listing):
        offer_announced.send(listing, reason=reason)
