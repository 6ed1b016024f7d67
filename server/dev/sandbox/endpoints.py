"""What every API endpoint shares: authentication, idempotency and fault injection."""

import hashlib
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import wraps
from typing import Any

from flask import current_app, request
from flask.typing import ResponseReturnValue

from dev.sandbox.errors import ProcessorError
from dev.sandbox.faults import get_faults
from dev.sandbox.keys import PUBLISHABLE_KEY, SECRET_KEY
from dev.sandbox.storage import Document, build_document, get_storage, serialize_document

API_VERSION = "2026-09-30.endive"
IDEMPOTENCY_KEY_LIFETIME_SECONDS = 24 * 60 * 60
MAX_IDEMPOTENCY_KEY_LENGTH = 255
SERVER_ERROR_BODY = {"error": {"type": "api_error", "message": "Injected fault."}}

View = Callable[..., Document]


def has_publishable_key() -> bool:
    return request.headers.get("Authorization") == f"Bearer {PUBLISHABLE_KEY}"


def check_headers(accepts_publishable_key: bool) -> None:
    has_secret_key = request.headers.get("Authorization") == f"Bearer {SECRET_KEY}"
    if not has_secret_key and not (accepts_publishable_key and has_publishable_key()):
        raise ProcessorError("Invalid API key for this endpoint.", status_code=401)
    if request.headers.get("Stripe-Version", API_VERSION) != API_VERSION:
        raise ProcessorError(f"Stripe-Version must be {API_VERSION}.")
    if len(request.headers.get("Idempotency-Key", "")) > MAX_IDEMPOTENCY_KEY_LENGTH:
        raise ProcessorError(f"Idempotency-Key exceeds {MAX_IDEMPOTENCY_KEY_LENGTH} characters.")


@contextmanager
def reserve_idempotency_key(key: str | None) -> Iterator[None]:
    if key is None:
        yield
        return
    requests_by_key = current_app.extensions["requests_by_idempotency_key"]
    reservation = object()
    if requests_by_key.setdefault(key, reservation) is not reservation:
        raise ProcessorError(
            "Another request with this key is in progress.",
            status_code=409,
            code="idempotency_key_in_use",
        )
    try:
        yield
    finally:
        del requests_by_key[key]


def find_stored_response(key: str, fingerprint: str) -> Document | None:
    stored_response = get_storage().find("response", f"key_{key}")
    if not stored_response:
        return None
    if time.time() - stored_response["created"] > IDEMPOTENCY_KEY_LIFETIME_SECONDS:
        return None
    if stored_response["fingerprint"] != fingerprint:
        raise ProcessorError(
            "This key was first used with other parameters.", error_type="idempotency_error"
        )
    return stored_response


def execute_view(
    call_view: Callable[[], Document], key: str | None, fingerprint: str, error_rate: float
) -> ResponseReturnValue:
    if key and (stored_response := find_stored_response(key, fingerprint)):
        headers = {"Idempotent-Replayed": "true", "Stripe-Should-Retry": "false"}
        return stored_response["body"], stored_response["status_code"], headers

    try:
        body, status_code = serialize_document(call_view()), 200
    except ProcessorError as error:
        body, status_code = error.body, error.status_code
    if get_faults().draw_fault(error_rate):
        body, status_code = SERVER_ERROR_BODY, 500
    if key is None:
        return body, status_code

    fields = {"fingerprint": fingerprint, "body": body, "status_code": status_code}
    get_storage().save(build_document("response", "key", id=f"key_{key}", **fields))
    return body, status_code, {"Stripe-Should-Retry": "false"}


def api_endpoint(*, accepts_publishable_key: bool = False) -> Callable[[View], Callable[..., Any]]:
    def decorate_view(view: View) -> Callable[..., Any]:
        @wraps(view)
        def handle_request(**path_arguments: str) -> ResponseReturnValue:
            check_headers(accepts_publishable_key)
            key = request.headers.get("Idempotency-Key") if request.method == "POST" else None
            fingerprint = hashlib.sha256(request.path.encode() + request.get_data()).hexdigest()
            faults = get_faults()
            is_affected = faults.matches_request(request.method, request.path)
            if is_affected and faults.draw_fault(faults.error_before_rate):
                return SERVER_ERROR_BODY, 503

            with reserve_idempotency_key(key):
                if is_affected and faults.delay_seconds and faults.draw_fault(faults.delay_rate):
                    time.sleep(faults.delay_seconds)
                error_rate = faults.error_after_rate if is_affected else 0
                with get_storage().begin_transaction():
                    return execute_view(
                        lambda: view(**path_arguments), key, fingerprint, error_rate
                    )

        return handle_request

    return decorate_view
