"""Leases and exponential backoff for rows that a worker must deliver."""

from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from celery import Task
from sqlalchemy import Index, delete, select, text, update
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.background import enqueue_after_commit
from lastloaf.database import Entity, db, get_current_time
from lastloaf.transactions import end_read_transaction

# Longer than an SMTP exchange in which every step reaches its timeout.
LEASE_DURATION = timedelta(minutes=2)
INITIAL_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DOUBLINGS = 6
DUE_BATCH_SIZE = 500


def build_due_index() -> Index:
    """Return the index for a table that keeps its finished rows."""
    return Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL"))


class Deliverable(Entity):
    """A row that is retried until `next_attempt_at` is cleared. Subclasses index that column."""

    __abstract__ = True

    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time)

    def add_and_enqueue(self, task: "Task[[str], None]") -> None:
        """Add the row to the caller's transaction, and queue `task` with its id on commit."""
        db.session.add(self)
        db.session.flush()
        enqueue_after_commit(task, str(self.id))

    @classmethod
    def enqueue_due_rows(cls, task: "Task[[str], None]") -> None:
        """Queue `task` for the rows whose message was lost or whose next attempt is due."""
        row_ids = db.session.scalars(
            select(cls.id)
            .where(cls.next_attempt_at <= get_current_time())
            .order_by(cls.next_attempt_at)
            .limit(DUE_BATCH_SIZE)
        ).all()
        end_read_transaction()
        for row_id in row_ids:
            task.delay(str(row_id))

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

    def finish_delivery(self, **values: object) -> None:
        self.update_pending_row(next_attempt_at=None, **values)

    def delete_row(self) -> None:
        model = type(self)
        db.session.execute(delete(model).where(model.id == self.id))
        db.session.commit()
