from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.database import Base, get_current_time
from lastloaf.listings.signals import AnnouncementReason
from lastloaf.retries import Deliverable


class Follow(Base):
    __tablename__ = "follows"
    __table_args__ = (Index(None, "user_id", "created_at", "store_id"),)

    store_id: Mapped[UUID] = mapped_column(
        ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Kept per follower: an offer that the allergen filter hides must not use up their hour.
    alerted_at: Mapped[datetime | None]


class OfferAlert(Deliverable):
    """An announcement that is not yet fanned out to the store's followers."""

    __tablename__ = "offer_alerts"
    __table_args__ = (Index(None, "next_attempt_at"),)

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    reason: Mapped[AnnouncementReason]
