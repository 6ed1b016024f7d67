"""Fixtures that run the production payment gateway against the sandbox on loopback."""

import logging
import threading
from collections.abc import Iterator
from contextlib import contextmanager

import pytest
from flask import Flask
from werkzeug.serving import make_server

from dev.sandbox.app import create_sandbox_app, reset_state
from dev.sandbox.client import SandboxClient
from dev.sandbox.keys import ACCOUNT_WEBHOOK_SECRET, SECRET_KEY, WEBHOOK_SECRET
from lastloaf.gateways.payment_stripe import StripePaymentGateway


@contextmanager
def serve_app(app: Flask) -> Iterator[str]:
    """Serve `app` from a thread on a free loopback port, and yield its URL."""
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
    try:
        yield f"http://127.0.0.1:{server.server_port}"
    finally:
        server.shutdown()


def build_payment_gateway(sandbox_url: str, secret_key: str = SECRET_KEY) -> StripePaymentGateway:
    return StripePaymentGateway(
        api_url=sandbox_url,
        secret_key=secret_key,
        webhook_secrets=[WEBHOOK_SECRET, ACCOUNT_WEBHOOK_SECRET],
        platform_countries=["US"],
        sleep=lambda seconds: None,
    )


@pytest.fixture(scope="session")
def sandbox_app() -> Flask:
    return create_sandbox_app(":memory:")


@pytest.fixture(scope="session")
def sandbox_url(sandbox_app: Flask) -> Iterator[str]:
    with serve_app(sandbox_app) as url:
        yield url


@pytest.fixture(scope="session")
def payment_gateway(sandbox_url: str) -> StripePaymentGateway:
    return build_payment_gateway(sandbox_url)


@pytest.fixture(autouse=True)
def sandbox(sandbox_app: Flask, sandbox_url: str) -> SandboxClient:
    """Give each test a sandbox with no objects and no faults."""
    reset_state(sandbox_app, ":memory:")
    return SandboxClient(sandbox_url)
