from datetime import date, datetime, time
from uuid import UUID

from sqlalchemy import ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lastloaf.database import Entity
from lastloaf.listings.models import Listing
from lastloaf.stores.models import Store


class Schedule(Entity):
    """Publishes a copy of `listing` every week. Dates and times of day are in store time."""

    __tablename__ = "schedules"
    __table_args__ = (Index(None, "store_id", "created_at", "id"),)

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id", ondelete="CASCADE"))
    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), index=True
    )
    # ISO weekdays: 1 is Monday.
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    publish_time: Mapped[time]
    pickup_start_time: Mapped[time]
    pickup_end_time: Mapped[time]
    quantity: Mapped[int]
    skipped_date: Mapped[date | None]
    last_published_date: Mapped[date | None]
    last_copy_id: Mapped[UUID | None]
    # The next occurrence. Whether it is skipped is decided when it is due.
    due_date: Mapped[date]
    due_at: Mapped[datetime] = mapped_column(index=True)

    store: Mapped[Store] = relationship()
    listing: Mapped[Listing] = relationship()
