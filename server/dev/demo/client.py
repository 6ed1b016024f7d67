"""Calls the API in this process, so that demo data passes every rule that real data does."""

from typing import Any

from flask import current_app

from dev.demo.data import Json
from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import create_token


class ApiClient:
    def __init__(self, user: User) -> None:
        self.user = user

    def get(self, path: str) -> Json:
        return self.send("GET", path)

    def post(self, path: str, body: Json | None = None) -> Json:
        return self.send("POST", path, json=body)

    def send(self, method: str, path: str, headers: Json | None = None, **options: Any) -> Json:
        headers = {"Authorization": f"Bearer {create_token(self.user)}", **(headers or {})}
        # A new application context gives the request its own database session.
        with current_app.app_context():
            response = current_app.test_client().open(
                path, method=method, headers=headers, **options
            )
        if response.status_code >= 400:
            raise RuntimeError(f"{method} {path} returned {response.status}: {response.text}")
        return response.get_json(silent=True) or {}
