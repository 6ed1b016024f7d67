from collections.abc import Callable
from unittest.mock import patch

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import select, text, update
from sqlalchemy.exc import OperationalError

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.models import User
from lastloaf.database import DisconnectTolerantSession, db, run_after_commit
from lastloaf.read_transactions import UncommittedWriteError
from tests.accounts.factories import build_auth_headers, create_user


def assign_attribute() -> None:
    get_current_user().display_name = "Changed"


def flush_attribute() -> None:
    assign_attribute()
    db.session.flush()


def add_row() -> None:
    db.session.add(User(email="new@example.com", display_name="Changed"))


def delete_row() -> None:
    db.session.delete(get_current_user())


def execute_update() -> None:
    db.session.execute(update(User).values(display_name="Changed"))


def execute_text() -> None:
    db.session.execute(text("UPDATE users SET display_name = 'Changed'"))


def update_in_savepoint() -> None:
    with db.session.begin_nested():
        execute_update()


def register_callback() -> None:
    run_after_commit(lambda: None)


def call_signed_in_view(app: Flask, view: Callable[[], None]) -> None:
    headers = build_auth_headers(create_user(display_name="Ada"))
    with app.app_context(), app.test_request_context(headers=headers):
        login_required(view)()


@pytest.mark.parametrize(
    "view",
    [
        assign_attribute,
        flush_attribute,
        add_row,
        delete_row,
        execute_update,
        execute_text,
        update_in_savepoint,
        register_callback,
    ],
)
def test_view_that_omits_its_commit_fails_and_saves_nothing(
    app: Flask, view: Callable[[], None]
) -> None:
    with pytest.raises(UncommittedWriteError):
        call_signed_in_view(app, view)

    assert db.session.scalars(select(User.display_name)).all() == ["Ada"]


@pytest.mark.parametrize(("method", "expected_status"), [("GET", 200), ("PATCH", 503)])
def test_connection_lost_at_commit_fails_only_a_write(
    client: FlaskClient, method: str, expected_status: int
) -> None:
    headers = build_auth_headers(create_user())
    outage = OperationalError(None, None, ConnectionResetError())

    with patch.object(DisconnectTolerantSession, "commit", side_effect=outage):
        response = client.open("/me", method=method, json={"language": "es"}, headers=headers)

    assert response.status_code == expected_status


def test_read_requests_keep_their_statements_prepared(client: FlaskClient) -> None:
    headers = build_auth_headers(create_user())
    db.engine.dispose()

    # psycopg prepares a statement at its sixth execution.
    for _ in range(6):
        client.get("/me", headers=headers)

    statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert any("FROM users" in statement for statement in statements)
