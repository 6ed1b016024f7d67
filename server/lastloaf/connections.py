"""Avoiding PostgreSQL round trips, which cost a short request more CPU than its queries do."""

from collections.abc import Callable
from functools import wraps
from time import monotonic
from typing import ParamSpec, TypeVar

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry

from lastloaf.database import db

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

MAX_IDLE_SECONDS_WITHOUT_PING = 0.5
CHECKIN_TIME_KEY = "checkin_time"


def ping_idle_connections(engine: Engine) -> None:
    """Replace lost connections as `pool_pre_ping` does, but trust one that was just used."""

    @event.listens_for(engine, "checkin")
    def record_checkin_time(_: DBAPIConnection | None, entry: ConnectionPoolEntry) -> None:
        entry.info[CHECKIN_TIME_KEY] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(connection: DBAPIConnection, entry: ConnectionPoolEntry, _: object) -> None:
        now = monotonic()
        if now - entry.info.get(CHECKIN_TIME_KEY, now) > MAX_IDLE_SECONDS_WITHOUT_PING:
            try:
                engine.dialect.do_ping(connection)
            except psycopg.OperationalError as error:
                raise DisconnectionError(str(error)) from error


def without_transaction(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """Run a read-only route without BEGIN and COMMIT. Apply it above the authentication.

    It sees the same rows, as READ COMMITTED takes a new snapshot for each statement anyway.
    """

    @wraps(view)
    def run_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return view(*args, **kwargs)

    return run_view
