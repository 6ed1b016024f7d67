from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.database import Base, get_current_time
from lastloaf.retries import Deliverable, build_due_index


class NotificationKind(StrEnum):
    CONFIRMED = "confirmed"
    READY = "ready"
    REJECTED = "rejected"
    CANCELLED = "cancelled"
    NEW_ORDER = "newOrder"
    REFUNDED = "refunded"
    CONFIRMATION_REMINDER = "confirmationReminder"
    READY_REMINDER = "readyReminder"
    ALLERGEN_UPDATE = "allergenUpdate"
    RECEIPT = "receipt"
    SUPPORT_MESSAGE = "supportMessage"
    LISTING_ALERT = "listingAlert"


class NotificationStatus(StrEnum):
    PENDING = "pending"
    ACKNOWLEDGED = "acknowledged"
    EMAILED = "emailed"
    # A listing alert that reached no device, for a user who has not opted in to alert emails.
    SKIPPED = "skipped"
    # The mail server refused the address permanently.
    FAILED = "failed"


class Notification(Deliverable):
    """An outbox row. `data` holds its template values, and never a name, email or pickup code."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        build_due_index(),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    # The id of the order, support thread or listing that the notification opens.
    resource_id: Mapped[UUID]
    data: Mapped[dict[str, Any]] = mapped_column(JSONB)
    status: Mapped[NotificationStatus] = mapped_column(default=NotificationStatus.PENDING)
    pushed_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


class Device(Base):
    """An installation of the app that has permission to show notifications."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    registered_at: Mapped[datetime] = mapped_column(default=get_current_time)
