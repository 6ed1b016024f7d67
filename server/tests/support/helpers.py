from typing import Any

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers


def post_thread(client: FlaskClient, user: User, **body: object) -> TestResponse:
    headers = build_auth_headers(user)
    return client.post("/support/threads", json={"body": "Help"} | body, headers=headers)


def start_thread(client: FlaskClient, user: User, **body: object) -> str:
    """Return the path of a new thread."""
    return f"/support/threads/{post_thread(client, user, **body).json['id']}"


def send_message(client: FlaskClient, user: User, thread_path: str, body: str) -> TestResponse:
    headers = build_auth_headers(user)
    return client.post(f"{thread_path}/messages", json={"body": body}, headers=headers)


def list_items(client: FlaskClient, user: User, path: str, **query: object) -> list[dict[str, Any]]:
    return client.get(path, query_string=query, headers=build_auth_headers(user)).json["items"]
