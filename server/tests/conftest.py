"""The application under test: real PostgreSQL and Redis, with tasks run right after commit."""

from collections.abc import Iterator
from dataclasses import replace
from decimal import Decimal
from pathlib import Path
from typing import Any

import pytest
from flask import Flask
from flask.testing import FlaskClient
from flask_migrate import upgrade
from sqlalchemy import URL
from werkzeug.test import TestResponse

from dev.sandbox import keys
from lastloaf.app import create_app
from lastloaf.config import Config
from lastloaf.database import db
from lastloaf.extensions import limiter
from lastloaf.gateways import Gateways
from lastloaf.gateways.payment import PaymentGateway
from lastloaf.gateways.photo_storage import FilePhotoStorage
from lastloaf.geo.gazetteer import load_gazetteer, locate_extract_files
from lastloaf.migrations import init_migrations
from tests.databases import REDIS_URL, create_temporary_database
from tests.fakes.email import FakeEmailGateway
from tests.fakes.push import FakePushGateway

pytest_plugins = ["tests.sandbox_fixtures", "tests.socket_fixtures"]

GAZETTEER_TABLES = {"towns", "town_names", "postcodes", "countries"}
GAZETTEER_EXTRACT_DIRECTORY = Path(__file__).parent / "geo" / "extract"


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as a real server does."""

    def open(self, *args: Any, **kwargs: Any) -> TestResponse:
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture(scope="session")
def database_url() -> Iterator[URL]:
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def config(database_url: URL, sandbox_url: str, tmp_path_factory: pytest.TempPathFactory) -> Config:
    return Config(
        secret_key="secret-key-for-tests-0123456789abcdef",
        database_url=database_url,
        redis_url=REDIS_URL,
        public_url="http://localhost",
        photo_directory=tmp_path_factory.mktemp("photos"),
        platform_fee_percent=Decimal(10),
        payment_api_url=sandbox_url,
        payment_secret_key=keys.SECRET_KEY,
        payment_publishable_key=keys.PUBLISHABLE_KEY,
        payment_webhook_secret=keys.WEBHOOK_SECRET,
        payment_account_webhook_secret=keys.ACCOUNT_WEBHOOK_SECRET,
        payment_platform_countries=("US",),
        smtp_host="localhost",
        email_from="Lastloaf <hello@example.com>",
        social_links=(("instagram", "https://instagram.example.com/lastloaf"),),
        ratelimit_enabled=False,
        socket_async_mode="threading",
    )


@pytest.fixture(scope="session")
def gateways(config: Config, payment_gateway: PaymentGateway) -> Gateways:
    return Gateways(
        email=FakeEmailGateway(),
        payment=payment_gateway,
        photo_storage=FilePhotoStorage(config.photo_directory),
        push=FakePushGateway(),
    )


@pytest.fixture(scope="session")
def app(config: Config, gateways: Gateways) -> Flask:
    # The limiter is initialised and then switched off, so that a test can switch it on.
    app = create_app(replace(config, ratelimit_enabled=True), gateways)
    limiter.enabled = False
    init_migrations(app)
    app.testing = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.update(task_always_eager=True, task_eager_propagates=True)
    with app.app_context():
        upgrade()
        load_gazetteer(locate_extract_files(GAZETTEER_EXTRACT_DIRECTORY), report_progress=print)
    return app


@pytest.fixture(autouse=True)
def app_context(app: Flask, gateways: Gateways) -> Iterator[None]:
    with app.app_context():
        yield
        db.session.rollback()
        for table in reversed(db.metadata.sorted_tables):
            if table.name not in GAZETTEER_TABLES:
                db.session.execute(table.delete())
        db.session.commit()
    gateways.email.messages.clear()
    gateways.push.messages.clear()


@pytest.fixture
def client(app: Flask) -> FlaskClient:
    return app.test_client()
