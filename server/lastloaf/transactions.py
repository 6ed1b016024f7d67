"""How a transaction ends: work deferred until its commit, and the check for a missing commit."""

from collections.abc import Callable
from contextlib import suppress
from http import HTTPStatus

from flask import Response
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import ORMExecuteState, Session, SessionTransaction, UOWTransaction

from lastloaf.database import db

# Keys of Session.info that last for one transaction.
CALLBACKS_KEY = "after_commit_callbacks"
HAS_WRITTEN_KEY = "has_written"
IS_COMMITTED_KEY = "is_committed"


class UncommittedWriteError(RuntimeError):
    """A function changed rows and returned without committing."""


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the current transaction commits; a rollback discards it.

    `callback` runs with no row lock or connection held, and must not use this session.
    """
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


def end_read_transaction() -> None:
    """Return the connection to the pool, or raise if the transaction has written.

    It sends COMMIT, because on ROLLBACK psycopg discards the connection's prepared statements.
    """
    session = db.session()
    has_unflushed_changes = session.new or session.dirty or session.deleted
    if has_unflushed_changes or HAS_WRITTEN_KEY in session.info or CALLBACKS_KEY in session.info:
        raise UncommittedWriteError("the transaction has writes that were not committed")
    session.commit()


def end_request_transaction(response: Response) -> Response:
    """Turn a successful response into a 500 if its view left a write uncommitted."""
    if response.status_code < HTTPStatus.BAD_REQUEST and db.session.registry.has():
        # Only a transaction without writes reaches COMMIT, so a lost connection loses nothing.
        with suppress(OperationalError):
            end_read_transaction()
    return response


@event.listens_for(Session, "do_orm_execute")
def record_write_statement(state: ORMExecuteState) -> None:
    if not state.is_select:
        state.session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "after_flush")
def record_flush(session: Session, flush_context: UOWTransaction) -> None:
    session.info[HAS_WRITTEN_KEY] = True


@event.listens_for(Session, "after_commit")
def record_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info[IS_COMMITTED_KEY] = True


# after_commit fires before the connection is released, so a slow Redis would exhaust the pool.
@event.listens_for(Session, "after_transaction_end")
def run_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(HAS_WRITTEN_KEY, None)
        callbacks = session.info.pop(CALLBACKS_KEY, [])
        if session.info.pop(IS_COMMITTED_KEY, False):
            for callback in callbacks:
                callback()
