"""Verification and parsing of Stripe's webhook requests."""

import hmac
import json
import time
from collections.abc import Sequence

from lastloaf.gateways.payment import InvalidWebhookError, WebhookEvent, WebhookSubject

TIMESTAMP_TOLERANCE_SECONDS = 300

EVENT_SUBJECTS = {
    "payment_intent.succeeded": WebhookSubject.PAYMENT_INTENT,
    "payment_intent.payment_failed": WebhookSubject.PAYMENT_INTENT,
    "payment_intent.canceled": WebhookSubject.PAYMENT_INTENT,
    "refund.created": WebhookSubject.REFUND,
    "refund.updated": WebhookSubject.REFUND,
    "refund.failed": WebhookSubject.REFUND,
    "account.updated": WebhookSubject.PAYOUT_ACCOUNT,
}


def verify_signature(body: bytes, header: str, secrets: Sequence[str]) -> None:
    entries = [entry.partition("=") for entry in header.split(",")]
    try:
        timestamp = int(next(value for name, _, value in entries if name == "t"))
    except (StopIteration, ValueError) as error:
        raise InvalidWebhookError("the signature header has no integer timestamp") from error

    signatures = [value.encode() for name, _, value in entries if name == "v1"]
    expected_signatures = [
        hmac.new(secret.encode(), b"%d.%b" % (timestamp, body), "sha256").hexdigest().encode()
        for secret in secrets
    ]
    if not any(
        hmac.compare_digest(signature, expected_signature)
        for signature in signatures
        for expected_signature in expected_signatures
    ):
        raise InvalidWebhookError("no v1 signature matches the body")
    if abs(time.time() - timestamp) > TIMESTAMP_TOLERANCE_SECONDS:
        raise InvalidWebhookError(
            f"timestamp {timestamp} is more than {TIMESTAMP_TOLERANCE_SECONDS} seconds from now"
        )


def parse_event(body: bytes) -> WebhookEvent | None:
    try:
        event = json.loads(body)
        subject = EVENT_SUBJECTS.get(event["type"])
        return WebhookEvent(subject, event["data"]["object"]["id"]) if subject else None
    except (KeyError, TypeError, ValueError) as error:
        raise InvalidWebhookError("the body is not an event with type and data.object") from error
