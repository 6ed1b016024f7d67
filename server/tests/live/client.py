"""Requests to the live server, built in the test's thread and sent from any thread."""

import json
from collections.abc import Callable
from functools import partial
from typing import Any

import requests

from dev.sandbox.webhooks import post_event
from lastloaf.accounts.models import User
from lastloaf.orders.models import Order
from tests.accounts.factories import build_auth_headers

TIMEOUT_SECONDS = 120

DeferredRequest = Callable[[], requests.Response]


class LiveClient:
    """Like Flask's test client, except that each method returns a function that sends the request.

    That function reads no ORM object, so it needs no database session.
    """

    def __init__(self, api_url: str) -> None:
        self.api_url = api_url

    def open(self, method: str, path: str, headers: dict[str, str], body: Any) -> DeferredRequest:
        return partial(
            requests.request,
            method,
            self.api_url + path,
            data=json.dumps(body, default=str),
            headers=headers | {"Content-Type": "application/json"},
            timeout=TIMEOUT_SECONDS,
        )

    def post(self, path: str, *, json: Any, headers: dict[str, str]) -> DeferredRequest:
        return self.open("POST", path, headers, json)

    def patch(self, path: str, user: User, **body: Any) -> DeferredRequest:
        return self.open("PATCH", path, build_auth_headers(user), body)

    def delete_account(self, user: User) -> DeferredRequest:
        return self.open("DELETE", "/me", build_auth_headers(user), {})

    def post_success_event(self, order: Order) -> Callable[[], bool]:
        intent = {"id": order.payment_intent_id}
        event = {"type": "payment_intent.succeeded", "data": {"object": intent}}
        return partial(post_event, self.api_url, event)
