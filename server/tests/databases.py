"""Each test run creates and drops its own database on the server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from dotenv import dotenv_values
from sqlalchemy import URL, NullPool, create_engine, text

from lastloaf.config import SERVER_DIRECTORY, parse_database_url

SETTINGS = {**dotenv_values(SERVER_DIRECTORY / ".env"), **os.environ}
DATABASE_URL = parse_database_url(SETTINGS.get("DATABASE_URL") or "postgresql:///lastloaf_dev")
REDIS_URL = SETTINGS.get("REDIS_URL") or "redis://127.0.0.1:6379/0"


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    name = f"lastloaf_test_{uuid4().hex[:12]}"
    engine = create_engine(
        DATABASE_URL.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        try:
            yield DATABASE_URL.set(database=name)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
