"""A client that repeats a request after a network error or a 5xx, as the app's users do."""

import time
from collections import Counter
from collections.abc import Callable
from contextlib import suppress
from functools import partial
from typing import Any

import requests

from dev.sandbox.client import SandboxClient

REQUEST_TIMEOUT_SECONDS = 20
RETRY_DELAY_SECONDS = 0.5


class RetryingClient:
    def __init__(self, api_url: str, sandbox_url: str, deadline: float) -> None:
        self.api_url = api_url
        self.sandbox_url = sandbox_url
        # The time.monotonic() value after which no request is sent.
        self.deadline = deadline
        # The status code of each API request, or None for a network error.
        self._status_codes: list[int | None] = []

    def close(self) -> None:
        """Make every thread stop retrying."""
        self.deadline = 0

    def count_status_codes(self) -> Counter[int | None]:
        return Counter(self._status_codes)

    def post(self, path: str, headers: dict[str, str], **body: Any) -> requests.Response:
        return self._retry_request(partial(self._post_once, path, headers, body))

    def confirm_payment(self, client_secret: str, card: str) -> None:
        sandbox = SandboxClient(self.sandbox_url)
        self._retry_request(partial(sandbox.confirm_payment, client_secret, card))

    def _post_once(self, path: str, headers: dict[str, str], body: object) -> requests.Response:
        try:
            response = requests.post(
                self.api_url + path, json=body, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
            )
        except requests.RequestException:
            self._status_codes.append(None)
            raise
        self._status_codes.append(response.status_code)
        return response

    def _retry_request(self, send_request: Callable[[], requests.Response]) -> requests.Response:
        while time.monotonic() < self.deadline:
            with suppress(requests.RequestException):
                response = send_request()
                if response.status_code < 500:
                    return response
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError("the run reached its time limit")
