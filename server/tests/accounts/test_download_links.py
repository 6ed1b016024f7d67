from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from lastloaf.accounts.download_links import build_download_url, parse_download_token
from lastloaf.accounts.models import User
from lastloaf.database import get_current_time
from tests.accounts.factories import create_user


def create_download_token(user: User, **parameters: str) -> str:
    return build_download_url("export", user, parameters).partition("?token=")[2]


def test_token_carries_its_user_and_parameters() -> None:
    user = create_user()
    token = create_download_token(user, key="value")

    assert parse_download_token("export", token) == (user, {"key": "value"})


def test_token_is_refused_for_another_download() -> None:
    assert parse_download_token("sales", create_download_token(create_user())) is None


def test_token_expires_after_10_minutes(time_machine: TimeMachineFixture) -> None:
    token = create_download_token(create_user())

    time_machine.move_to(get_current_time() + timedelta(minutes=10, seconds=1))

    assert parse_download_token("export", token) is None


@pytest.mark.parametrize("path", ["/links/data-export", "/links/sales.csv"])
def test_invalid_link_shows_a_page(client: FlaskClient, path: str) -> None:
    response = client.get(path, query_string={"token": "truncated"})

    assert (response.status_code, response.mimetype) == (404, "text/html")
