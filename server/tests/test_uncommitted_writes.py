from collections.abc import Callable
from unittest.mock import patch

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import select, text, update
from sqlalchemy.exc import OperationalError

from lastloaf.accounts.models import User
from lastloaf.database import DisconnectTolerantSession, db
from lastloaf.transactions import run_after_commit
from tests.accounts.factories import build_auth_headers, create_user
from tests.responses import get_error


def assign_attribute() -> None:
    db.session.scalars(select(User)).one().display_name = "Changed"


def flush_attribute() -> None:
    assign_attribute()
    db.session.flush()


def add_row() -> None:
    db.session.add(User(email="new@example.com", display_name="Changed"))


def delete_row() -> None:
    db.session.delete(db.session.scalars(select(User)).one())


def execute_update() -> None:
    db.session.execute(update(User).values(display_name="Changed"))


def execute_text() -> None:
    db.session.execute(text("UPDATE users SET display_name = 'Changed'"))


def update_in_savepoint() -> None:
    with db.session.begin_nested():
        execute_update()


def register_callback() -> None:
    run_after_commit(lambda: None)


@pytest.mark.parametrize(
    "write",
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
    app: Flask, client: FlaskClient, monkeypatch: pytest.MonkeyPatch, write: Callable[[], None]
) -> None:
    def write_and_respond() -> tuple[str, int]:
        write()
        return "", 204

    create_user(display_name="Ada")
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setitem(app.view_functions, "health.check_health", write_and_respond)

    response = client.get("/health")

    assert get_error(response) == (500, "internalError")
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
