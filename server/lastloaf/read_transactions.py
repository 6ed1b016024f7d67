"""Ending a transaction that has only read, with a check that it has not written."""

from sqlalchemy import event
from sqlalchemy.orm import ORMExecuteState, Session, SessionTransaction, UOWTransaction

from lastloaf.database import AFTER_COMMIT_KEY, db

HAS_WRITTEN_KEY = "has_written"


class UncommittedWriteError(RuntimeError):
    """A function changed rows and returned without committing."""


def end_read_transaction() -> None:
    """Return the connection to the pool. Call it before a slow operation or a response.

    It sends COMMIT, because on ROLLBACK psycopg discards the connection's prepared statements.
    """
    if has_uncommitted_writes(db.session()):
        db.session.rollback()
        raise UncommittedWriteError("the transaction has uncommitted writes, so it was rolled back")
    db.session.commit()


def has_uncommitted_writes(session: Session) -> bool:
    has_unflushed_changes = bool(session.new or session.dirty or session.deleted)
    return (
        has_unflushed_changes or HAS_WRITTEN_KEY in session.info or AFTER_COMMIT_KEY in session.info
    )


@event.listens_for(Session, "do_orm_execute")
def record_write_statement(state: ORMExecuteState) -> None:
    if not state.is_select:
        state.session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "after_flush")
def record_flush(session: Session, flush_context: UOWTransaction) -> None:
    session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "after_transaction_end")
def clear_write_record(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(HAS_WRITTEN_KEY, None)
