"""Fan-out of an announcement to the followers of its store."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_, select, update

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.follows.models import Follow, OfferAlert
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import build_allergen_condition, is_on_sale
from lastloaf.notifications.models import NotificationKind
from lastloaf.notifications.outbox import add_notifications

MIN_ALERT_INTERVAL = timedelta(hours=1)
FAN_OUT_BATCH_SIZE = 100


def deliver_offer_alert(alert_id: UUID) -> None:
    """Notify followers in batches. A rerun skips those notified, as their `alerted_at` is set."""
    alert = OfferAlert.acquire_lease(alert_id)
    if alert is None:
        return
    listing = db.session.get_one(Listing, alert.listing_id)
    data = {
        "alert_type": alert.reason,
        "store_name": listing.store.name,
        "listing_title": listing.title,
        "price_cents": listing.price_cents,
        "currency": listing.currency,
    }
    last_user_id = UUID(int=0)
    while is_on_sale(listing) and (user_ids := lock_recipients(listing, last_user_id)):
        recipient_ids = mark_follows_alerted(listing.store_id, user_ids)
        add_notifications(recipient_ids, NotificationKind.LISTING_ALERT, listing.id, data)
        db.session.commit()
        last_user_id = user_ids[-1]
    alert.delete_row()


def build_alert_due_condition() -> ColumnElement[bool]:
    return or_(
        Follow.alerted_at.is_(None), Follow.alerted_at <= get_current_time() - MIN_ALERT_INTERVAL
    )


def lock_recipients(listing: Listing, after_user_id: UUID) -> Sequence[UUID]:
    """Return the next batch of followers to alert.

    Their users are locked before their follows, in the order that account deletion uses.
    """
    statement = (
        select(Follow.user_id)
        .join(User, User.id == Follow.user_id)
        .join(Listing, Listing.id == listing.id)
        .where(
            Follow.store_id == listing.store_id,
            Follow.user_id > after_user_id,
            Follow.user_id != listing.store.owner_id,
            build_alert_due_condition(),
            or_(
                func.cardinality(User.excluded_allergens) == 0,
                build_allergen_condition(User.excluded_allergens),
            ),
        )
        .order_by(Follow.user_id)
        .limit(FAN_OUT_BATCH_SIZE)
        .with_for_update(of=User, read=True, key_share=True)
    )
    return db.session.scalars(statement).all()


def mark_follows_alerted(store_id: UUID, user_ids: Sequence[UUID]) -> Sequence[UUID]:
    """Return those of `user_ids` that a concurrent alert for the store has not taken."""
    due_user_ids = (
        select(Follow.user_id)
        .where(Follow.store_id == store_id, Follow.user_id.in_(user_ids))
        .where(build_alert_due_condition())
        .with_for_update(skip_locked=True)
    )
    return db.session.scalars(
        update(Follow)
        .where(Follow.store_id == store_id, Follow.user_id.in_(due_user_ids))
        .values(alerted_at=get_current_time())
        .returning(Follow.user_id)
    ).all()
