import logging

import pytest
from flask.testing import FlaskClient
from sqlalchemy.exc import DataError

from dev.sandbox.client import SandboxClient
from lastloaf.accounts.models import User
from lastloaf.config import Config
from lastloaf.database import db
from lastloaf.logs import LogFormatter
from tests.accounts.factories import create_user
from tests.listings.factories import create_listing
from tests.orders.helpers import post_checkout


@pytest.fixture
def log(caplog: pytest.LogCaptureFixture) -> pytest.LogCaptureFixture:
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(LogFormatter())
    return caplog


def test_request_id_of_the_proxy_is_returned(client: FlaskClient) -> None:
    response = client.get("/health", headers={"X-Request-ID": "proxy-1234"})

    assert response.headers["X-Request-ID"] == "proxy-1234"


@pytest.mark.parametrize("request_id", ["", "a" * 200, '"quoted id"'])
def test_unusable_request_id_is_replaced(client: FlaskClient, request_id: str) -> None:
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert len(response.headers["X-Request-ID"]) == 32


@pytest.mark.parametrize(
    "url", ["/links/data-export?token=hunter2", "/hunter2", "/devices/hunter2"]
)
def test_refused_request_is_logged_without_its_url(
    client: FlaskClient, log: pytest.LogCaptureFixture, url: str
) -> None:
    client.get(url)

    assert '"status": 4' in log.text
    assert "hunter2" not in log.text


def test_processor_failure_is_logged_without_keys(
    client: FlaskClient, config: Config, log: pytest.LogCaptureFixture, sandbox: SandboxClient
) -> None:
    sandbox.set_faults(error_after_rate=1)

    post_checkout(client, create_user(), {create_listing(): 1})

    assert "payment processor request failed" in log.text
    assert "_secret_" not in log.text
    assert config.payment_secret_key not in log.text


def test_database_error_omits_the_statements_parameters() -> None:
    db.session.add(User(email="ada@example.com", display_name="Ada", token_version=2**40))

    with pytest.raises(DataError) as error:
        db.session.flush()

    assert "ada@example.com" not in str(error.value)
