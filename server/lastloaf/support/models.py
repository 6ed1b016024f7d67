from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    select,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lastloaf.accounts.models import User
from lastloaf.database import Entity, get_current_time
from lastloaf.orders.models import Order


class ThreadStatus(StrEnum):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class AuthorRole(StrEnum):
    USER = "user"
    AGENT = "agent"
    SYSTEM = "system"


class SupportMessage(Entity):
    __tablename__ = "support_messages"
    __table_args__ = (Index(None, "thread_id", "sequence_number"),)

    thread_id: Mapped[UUID] = mapped_column(ForeignKey("support_threads.id", ondelete="CASCADE"))
    # Orders messages whatever the clocks of the instances that wrote them.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    author_role: Mapped[AuthorRole]
    # A system message holds a code that the app translates.
    body: Mapped[str]


def build_last_message_condition() -> ColumnElement[bool]:
    messages = SupportMessage.__table__.alias()
    last_message_id = (
        select(messages.c.id)
        .where(messages.c.thread_id == SupportThread.id)
        .order_by(messages.c.sequence_number.desc())
        .limit(1)
        .correlate(SupportThread)
        .scalar_subquery()
    )
    return (SupportMessage.id == last_message_id) & (SupportMessage.thread_id == SupportThread.id)


class SupportThread(Entity):
    __tablename__ = "support_threads"
    __table_args__ = (
        UniqueConstraint("order_id", "user_id"),
        Index(None, "user_id", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
    )

    # NULL only in a thread about a failed refund to a buyer who has deleted their account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.OPEN)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User | None] = relationship(lazy="joined")
    order: Mapped[Order | None] = relationship(lazy="selectin")
    last_message: Mapped[SupportMessage | None] = relationship(
        primaryjoin=build_last_message_condition, lazy="joined", viewonly=True
    )

    @property
    def is_store_order(self) -> bool:
        """Return whether the user sold the thread's order rather than bought it."""
        return self.order is not None and self.order.buyer_id != self.user_id
