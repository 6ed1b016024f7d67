"""HTTP transport for the Stripe API: authentication, timeouts, retries and pagination."""

import random
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import suppress
from http import HTTPStatus
from typing import Any

import requests
from requests.adapters import HTTPAdapter

from lastloaf.gateways.payment import PaymentProcessorUnavailableError, PaymentRequestRejectedError

API_VERSION = "2026-09-30.endive"
CONNECT_TIMEOUT_SECONDS = 3
READ_TIMEOUT_SECONDS = 10
MAX_RETRY_COUNT = 2
INITIAL_RETRY_DELAY_SECONDS = 0.5
CONNECTION_POOL_SIZE = 50
PAGE_SIZE = 100
# 401 and 403 are absent: a wrong key says nothing about the request, which must be sent again.
REJECTION_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.PAYMENT_REQUIRED, HTTPStatus.NOT_FOUND}

JsonObject = dict[str, Any]


class ReplayedServerError(PaymentProcessorUnavailableError):
    """An earlier request with this idempotency key ended in a 5xx, which replays for 24 hours."""


class StripeHttpClient:
    def __init__(
        self, api_url: str, secret_key: str, sleep: Callable[[float], None] = time.sleep
    ) -> None:
        self._api_url = api_url.rstrip("/")
        self._sleep = sleep
        self._session = requests.Session()
        self._session.mount(self._api_url, HTTPAdapter(pool_maxsize=CONNECTION_POOL_SIZE))
        self._session.headers.update(
            {"Authorization": f"Bearer {secret_key}", "Stripe-Version": API_VERSION}
        )
        # Read the proxy and CA variables once. requests would scan the environment on each call.
        self._transport_options = self._session.merge_environment_settings(
            self._api_url, proxies={}, stream=None, verify=None, cert=None
        )
        self._session.trust_env = False

    def get(self, path: str, parameters: Mapping[str, Any] | None = None) -> JsonObject:
        return self._send("GET", path, params=parameters)

    def post(self, path: str, parameters: Mapping[str, Any], idempotency_key: str) -> JsonObject:
        body = {"json": parameters} if path.startswith("/v2/") else {"data": parameters}
        return self._send("POST", path, headers={"Idempotency-Key": idempotency_key}, **body)

    def list_objects(self, path: str, filters: Mapping[str, Any]) -> Iterator[JsonObject]:
        parameters = {**filters, "limit": PAGE_SIZE}
        while True:
            page = self.get(path, parameters)
            yield from page["data"]
            if not page["has_more"]:
                return
            parameters["starting_after"] = page["data"][-1]["id"]

    def _send(self, method: str, path: str, **options: Any) -> JsonObject:
        retry_count = 0
        while True:
            try:
                response = self._session.request(
                    method,
                    self._api_url + path,
                    timeout=(CONNECT_TIMEOUT_SECONDS, READ_TIMEOUT_SECONDS),
                    allow_redirects=False,
                    **self._transport_options,
                    **options,
                )
                if response.status_code == HTTPStatus.OK:
                    return dict(response.json())
            except requests.RequestException as error:
                if retry_count == MAX_RETRY_COUNT:
                    raise PaymentProcessorUnavailableError(
                        f"{method} {path} failed with {type(error).__name__}"
                    ) from error
            else:
                if retry_count == 0 and is_replayed_server_error(response):
                    raise ReplayedServerError(f"{method} {path} replayed {response.status_code}")
                if retry_count == MAX_RETRY_COUNT or not is_retryable(response):
                    raise build_response_error(f"{method} {path}", response)
            self._sleep(INITIAL_RETRY_DELAY_SECONDS * 2**retry_count * random.uniform(0.5, 1))
            retry_count += 1


def is_replayed_server_error(response: requests.Response) -> bool:
    return (
        response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
        and response.headers.get("Idempotent-Replayed") == "true"
    )


def is_retryable(response: requests.Response) -> bool:
    if "Stripe-Should-Retry" in response.headers:
        return response.headers["Stripe-Should-Retry"] == "true"
    return (
        response.status_code in (HTTPStatus.CONFLICT, HTTPStatus.TOO_MANY_REQUESTS)
        or response.status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
    )


def build_response_error(request_line: str, response: requests.Response) -> Exception:
    # The body can embed an intent with its client secret, so only these fields are reported.
    details: JsonObject = {}
    with suppress(requests.JSONDecodeError):
        details = response.json().get("error", {})
    message = (
        f"{request_line} returned {response.status_code}: type={details.get('type')} "
        f"code={details.get('code')} param={details.get('param')} "
        f"request_id={response.headers.get('Request-Id')}"
    )
    if response.status_code in REJECTION_STATUSES and not is_retryable(response):
        return PaymentRequestRejectedError(message, details.get("code"))
    return PaymentProcessorUnavailableError(message)
