"""Migrations and backups, each on a database of its own."""

import subprocess
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path
from typing import Any

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from flask import Flask
from flask_migrate import downgrade, upgrade
from sqlalchemy import URL, inspect

from lastloaf.app import init_database
from lastloaf.config import Config
from lastloaf.database import db
from lastloaf.gateways import Gateways
from lastloaf.migrations import init_migrations
from lastloaf.orders.models import OrderStatus
from lastloaf.reports.commands import audit_orders
from tests.databases import create_temporary_database
from tests.orders.factories import create_order_in_status


@pytest.fixture
def empty_database_url() -> Iterator[URL]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def storage_app(config: Config, gateways: Gateways, empty_database_url: URL) -> Iterator[Flask]:
    """An application on the empty database, without the extensions that are process-wide."""
    app = Flask(__name__)
    app.extensions.update(
        config=replace(config, database_url=empty_database_url), gateways=gateways
    )
    init_database(app, app.extensions["config"])
    init_migrations(app)
    yield app
    with app.app_context():
        db.engine.dispose()


def list_schema_differences() -> list[Any]:
    with db.engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        return compare_metadata(context, db.metadata)


def read_rows() -> dict[str, list[str]]:
    return {
        table.name: sorted(map(repr, db.session.execute(table.select())))
        for table in db.metadata.sorted_tables
    }


def format_libpq_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


@pytest.fixture
def restored_app(
    storage_app: Flask, database_url: URL, empty_database_url: URL, tmp_path: Path
) -> Flask:
    """Orders in every status, dumped and restored as docs/deployment.md describes."""
    for status in OrderStatus:
        create_order_in_status(status)
    dump_file = tmp_path / "lastloaf.dump"
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={dump_file}", format_libpq_url(database_url)],
        check=True,
    )
    restore_options = ["--no-owner", "--single-transaction"]
    target_option = f"--dbname={format_libpq_url(empty_database_url)}"
    subprocess.run(["pg_restore", *restore_options, target_option, dump_file], check=True)
    return storage_app


def test_migrations_match_the_models() -> None:
    assert list_schema_differences() == []


def test_downgrade_removes_every_table_and_sequence(storage_app: Flask) -> None:
    with storage_app.app_context():
        upgrade()

        downgrade(revision="base")

        inspector = inspect(db.engine)
        assert inspector.get_table_names() + inspector.get_sequence_names() == ["alembic_version"]


def test_upgrade_works_after_a_downgrade(storage_app: Flask) -> None:
    with storage_app.app_context():
        upgrade()
        downgrade(revision="base")

        upgrade()

        assert list_schema_differences() == []


def test_restored_dump_has_every_row(restored_app: Flask) -> None:
    expected_rows = read_rows()

    with restored_app.app_context():
        assert read_rows() == expected_rows


def test_restored_dump_passes_the_audit(restored_app: Flask) -> None:
    with restored_app.app_context():
        result = restored_app.test_cli_runner().invoke(audit_orders)

    assert (result.exit_code, result.output) == (0, "Findings: 0\n")
