"""Leases and exponential backoff for rows that a worker must deliver."""

from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.database import Entity, db, get_current_time

# Longer than an SMTP exchange in which every step reaches its timeout.
LEASE_DURATION = timedelta(minutes=2)
INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DOUBLINGS = 6
DUE_BATCH_SIZE = 500


class Deliverable(Entity):
    """A row that is retried until `next_attempt_at` is cleared. Subclasses index that column."""

    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time)

    @classmethod
    def list_due_ids(cls) -> list[UUID]:
        statement = select(cls.id).where(cls.next_attempt_at <= get_current_time())
        return list(
            db.session.scalars(statement.order_by(cls.next_attempt_at).limit(DUE_BATCH_SIZE))
        )

    @classmethod
    def acquire_lease(cls, row_id: UUID) -> Self | None:
        """Return the row if it is due, hiding it from other workers for LEASE_DURATION.

        The lease is committed, so no row lock is held during delivery, and the row becomes due
        again if the worker is killed.
        """
        now = get_current_time()
        row = db.session.scalar(
            update(cls)
            .where(cls.id == row_id, cls.next_attempt_at <= now)
            .values(attempt_count=cls.attempt_count + 1, next_attempt_at=now + LEASE_DURATION)
            .returning(cls)
            .execution_options(populate_existing=True)
        )
        db.session.commit()
        return row

    def update_pending_row(self, **values: object) -> None:
        """Commit `values`, unless the row was finished or deleted during the attempt."""
        model = type(self)
        is_pending = model.next_attempt_at.is_not(None)
        db.session.execute(update(model).where(model.id == self.id, is_pending).values(**values))
        db.session.commit()

    def schedule_retry(self) -> None:
        delay = INITIAL_RETRY_DELAY * 2 ** min(self.attempt_count - 1, MAX_RETRY_DOUBLINGS)
        self.update_pending_row(next_attempt_at=get_current_time() + delay)
