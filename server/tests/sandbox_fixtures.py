"""Fixtures that run the production payment gateway against the sandbox on loopback."""

from collections.abc import Iterator

import pytest
from flask import Flask

from dev.sandbox.app import create_sandbox_app, reset_state
from dev.sandbox.client import SandboxClient
from dev.sandbox.keys import ACCOUNT_WEBHOOK_SECRET, SECRET_KEY, WEBHOOK_SECRET
from lastloaf.gateways.payment_stripe import StripePaymentGateway
from tests.servers import serve_app


@pytest.fixture(scope="session")
def sandbox_app() -> Flask:
    return create_sandbox_app(":memory:")


@pytest.fixture(scope="session")
def sandbox_url(sandbox_app: Flask) -> Iterator[str]:
    with serve_app(sandbox_app) as url:
        yield url


@pytest.fixture(scope="session")
def payment_gateway(sandbox_url: str) -> StripePaymentGateway:
    return StripePaymentGateway(
        api_url=sandbox_url,
        secret_key=SECRET_KEY,
        webhook_secrets=[WEBHOOK_SECRET, ACCOUNT_WEBHOOK_SECRET],
        platform_countries=["US"],
        sleep=lambda seconds: None,
    )


@pytest.fixture(autouse=True)
def sandbox(sandbox_app: Flask, sandbox_url: str) -> SandboxClient:
    """Give each test a sandbox with no objects and no faults."""
    reset_state(sandbox_app, ":memory:")
    return SandboxClient(sandbox_url)
