"""gunicorn with two processes and a Celery worker, on the test run's database and sandbox."""

from collections.abc import Iterator

import pytest
from flask import Flask

from dev.live_stack.stack import LiveStack
from dev.sandbox.client import SandboxClient
from lastloaf.config import Config
from tests.live.client import LiveClient
from tests.live.synchronization import wait_for_outbox
from tests.reports.helpers import list_audit_findings


@pytest.fixture(scope="package")
def stack(
    app: Flask, config: Config, tmp_path_factory: pytest.TempPathFactory
) -> Iterator[LiveStack]:
    settings = {
        "SECRET_KEY": config.secret_key,
        "PAYMENT_API_URL": config.payment_api_url,
        "DATABASE_POOL_SIZE": "3",
    }
    directory = tmp_path_factory.mktemp("live")
    with LiveStack(config.database_url, config.redis_url, directory, settings=settings) as stack:
        stack.start(stack.api, stack.worker)
        yield stack


@pytest.fixture
def live_client(
    stack: LiveStack, app_context: None, sandbox: SandboxClient
) -> Iterator[LiveClient]:
    """A client of the live server. Its test also fails unless the audit is clean afterwards."""
    yield LiveClient(stack.api_url)
    wait_for_outbox()
    assert list_audit_findings() == []
