import re

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.emails.helpers import get_last_email, get_text_body


def build_session_headers(response: TestResponse) -> dict[str, str]:
    return {"Authorization": f"Bearer {response.json['token']}"}


def request_email_link(client: FlaskClient, email: str = "ada@example.com", **body: str) -> str:
    return client.post("/auth/email-link", json={"email": email, **body}).json["verifier"]


def get_emailed_code() -> str:
    return re.search(r"/links/sign-in\?code=(\S+)", get_text_body(get_last_email()))[1]


def redeem_email_link(client: FlaskClient, verifier: str, code: str | None = None) -> TestResponse:
    body = {"code": code or get_emailed_code(), "verifier": verifier}
    return client.post("/auth/email-link/redeem", json=body)


def sign_in_by_email_link(client: FlaskClient, email: str) -> TestResponse:
    return redeem_email_link(client, request_email_link(client, email))
