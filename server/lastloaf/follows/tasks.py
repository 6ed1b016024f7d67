from uuid import UUID

from celery import shared_task
from sqlalchemy import exists, select

from lastloaf.database import db
from lastloaf.follows.alerts import deliver_offer_alert
from lastloaf.follows.models import Follow, OfferAlert
from lastloaf.listings.models import Listing
from lastloaf.listings.signals import AnnouncementReason, offer_announced


@shared_task
def send_offer_alert(alert_id: str) -> None:
    deliver_offer_alert(UUID(alert_id))


@shared_task
def resend_offer_alerts() -> None:
    OfferAlert.enqueue_due_rows(send_offer_alert)


@offer_announced.connect
def add_offer_alert(listing: Listing, reason: AnnouncementReason) -> None:
    """Add one row to the operator's transaction, however many followers the store has."""
    if db.session.scalar(select(exists().where(Follow.store_id == listing.store_id))):
        alert = OfferAlert(listing_id=listing.id, reason=reason)
        alert.add_and_enqueue(send_offer_alert)
