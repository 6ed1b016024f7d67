import socket
from collections.abc import Iterator
from dataclasses import replace
from unittest.mock import patch

import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy.exc import OperationalError

from lastloaf.config import Config
from lastloaf.database import db


@pytest.fixture
def refusing_port() -> Iterator[int]:
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket.getsockname()[1]


def test_ready_when_both_services_respond(client: FlaskClient) -> None:
    assert client.get("/ready").status_code == 204


def test_not_ready_without_redis(
    app: Flask,
    client: FlaskClient,
    config: Config,
    refusing_port: int,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    redis_url = f"redis://127.0.0.1:{refusing_port}/0"
    monkeypatch.setitem(app.extensions, "config", replace(config, redis_url=redis_url))

    response = client.get("/ready")

    assert response.status_code == 503
    assert response.json["details"] == {"postgresql": True, "redis": False}


def test_not_ready_without_postgresql(client: FlaskClient) -> None:
    with patch.object(db.engine, "connect", side_effect=OperationalError("", {}, OSError())):
        response = client.get("/ready")

    assert response.status_code == 503
    assert response.json["details"] == {"postgresql": False, "redis": True}
