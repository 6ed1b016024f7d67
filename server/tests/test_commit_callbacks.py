from unittest.mock import Mock

from sqlalchemy import select

from lastloaf.database import db
from lastloaf.transactions import run_after_commit


def register_callback() -> Mock:
    db.session.execute(select(1))
    callback = Mock()
    run_after_commit(callback)
    return callback


def test_callback_runs_once_after_commit() -> None:
    callback = register_callback()

    db.session.commit()
    db.session.commit()

    callback.assert_called_once()


def test_rollback_discards_callback() -> None:
    callback = register_callback()

    db.session.rollback()
    db.session.commit()

    callback.assert_not_called()


def test_releasing_a_savepoint_does_not_run_callback() -> None:
    callback = register_callback()

    db.session.begin_nested().commit()

    callback.assert_not_called()


def test_callback_runs_after_the_connection_is_released() -> None:
    connection = db.session.connection()
    closed_states = []
    run_after_commit(lambda: closed_states.append(connection.closed))

    db.session.commit()

    assert closed_states == [True]
