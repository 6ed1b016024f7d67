from collections.abc import Iterator

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import URL, Engine, NullPool, create_engine, func, select, text

from lastloaf import connections
from lastloaf.database import db
from tests.accounts.factories import build_auth_headers, create_user


@pytest.fixture
def engine(database_url: URL) -> Iterator[Engine]:
    engine = create_engine(database_url)
    connections.ping_idle_connections(engine)
    yield engine
    engine.dispose()


def get_backend_pid(engine: Engine) -> int:
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def read_last_query(database_url: URL, pid: int) -> str:
    with create_engine(database_url, poolclass=NullPool).connect() as connection:
        statement = text("SELECT query FROM pg_stat_activity WHERE pid = :pid")
        return connection.scalar(statement, {"pid": pid})


def test_idle_connection_that_was_lost_is_replaced(
    engine: Engine, monkeypatch: pytest.MonkeyPatch
) -> None:
    lost_pid = get_backend_pid(engine)
    db.session.execute(select(func.pg_terminate_backend(lost_pid, 10_000)))
    monkeypatch.setattr(connections, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)

    assert get_backend_pid(engine) != lost_pid


def test_recently_used_connection_is_not_pinged(
    engine: Engine, database_url: URL, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(connections, "MAX_IDLE_SECONDS_WITHOUT_PING", 3600)
    pid = get_backend_pid(engine)

    with engine.connect():
        assert read_last_query(database_url, pid) == "ROLLBACK"


def test_connection_has_transactions_again_after_a_route_without_one(client: FlaskClient) -> None:
    client.get("/listings?lat=0&lng=0", headers=build_auth_headers(create_user()))

    assert not db.session.connection().connection.dbapi_connection.autocommit


def test_read_requests_keep_their_statements_prepared(client: FlaskClient) -> None:
    headers = build_auth_headers(create_user())
    db.engine.dispose()

    # psycopg prepares a statement at its sixth execution.
    for _ in range(6):
        client.get("/me", headers=headers)

    statements = db.session.scalars(text("SELECT statement FROM pg_prepared_statements"))
    assert any("FROM users" in statement for statement in statements)


def test_request_teardown_tolerates_a_lost_connection(app: Flask) -> None:
    with app.app_context():
        session = db.session()
        backend_id = session.scalar(select(func.pg_backend_pid()))
        with db.engine.connect() as connection:
            connection.execute(select(func.pg_terminate_backend(backend_id, 10_000)))

    assert not session.in_transaction()
