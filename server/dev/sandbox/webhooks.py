"""Events: queued with the change that caused them, then signed, delivered and retried."""

import hmac
import json
import random
import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial

import requests
from flask import current_app

from dev.sandbox.faults import get_faults
from dev.sandbox.keys import ACCOUNT_WEBHOOK_SECRET, WEBHOOK_SECRET
from dev.sandbox.storage import Document, build_document, get_storage, serialize_document

DELIVERY_BATCH_SIZE = 32
DELIVERY_CONCURRENCY = 4
DELIVERY_TIMEOUT_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 30
MAX_REORDER_DELAY_SECONDS = 10
RETRY_PERIOD_SECONDS = 3 * 24 * 60 * 60


def queue_event(event_type: str, document: Document, **envelope_fields: str) -> None:
    faults = get_faults()
    if not current_app.config["API_URL"] or faults.draw_fault(faults.webhook_drop_rate):
        return
    event = build_document(
        "event", "evt", type=event_type, data={"object": serialize_document(document)}
    )
    delivery_count = 2 if faults.draw_fault(faults.webhook_repeat_rate) else 1
    for _ in range(delivery_count):
        is_late = faults.draw_fault(faults.webhook_reorder_rate)
        delay_seconds = random.uniform(1, MAX_REORDER_DELAY_SECONDS) if is_late else 0
        delivery = build_document(
            "delivery", "dlv", event=serialize_document(event) | envelope_fields, attempt_count=0
        )
        get_storage().save(delivery, due_at=time.time() + delay_seconds)


def build_signature_header(body: bytes, secret: str) -> str:
    timestamp = int(time.time())
    signature = hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()
    return f"t={timestamp},v1={signature}"


def post_event(api_url: str, event: Document) -> bool:
    path, secret = (
        ("/webhooks/payout-accounts", ACCOUNT_WEBHOOK_SECRET)
        if "account" in event
        else ("/webhooks/payments", WEBHOOK_SECRET)
    )
    body = json.dumps(event).encode()
    headers = {
        "Content-Type": "application/json",
        "Stripe-Signature": build_signature_header(body, secret),
    }
    try:
        response = requests.post(
            api_url + path,
            data=body,
            headers=headers,
            timeout=DELIVERY_TIMEOUT_SECONDS,
            allow_redirects=False,
        )
    except requests.RequestException:
        return False
    return 200 <= response.status_code < 300


def deliver_due_events() -> int:
    """Attempt one batch of deliveries and return its size."""
    storage = get_storage()
    with storage.begin_transaction():
        deliveries = storage.list_due("delivery", time.time(), DELIVERY_BATCH_SIZE)
    with ThreadPoolExecutor(DELIVERY_CONCURRENCY) as executor:
        events = [delivery["event"] for delivery in deliveries]
        outcomes = list(executor.map(partial(post_event, current_app.config["API_URL"]), events))

    with storage.begin_transaction():
        for delivery, is_accepted in zip(deliveries, outcomes, strict=True):
            if is_accepted or time.time() - delivery["created"] > RETRY_PERIOD_SECONDS:
                storage.delete(delivery)
            else:
                delay_seconds = min(2 ** delivery["attempt_count"], MAX_RETRY_DELAY_SECONDS)
                delivery["attempt_count"] += 1
                storage.save(delivery, due_at=time.time() + delay_seconds)
    return len(deliveries)
