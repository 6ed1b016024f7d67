import json
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from dev.sandbox.cards import FAILING_REFUND_CARD
from dev.sandbox.client import SandboxClient
from dev.sandbox.keys import ACCOUNT_WEBHOOK_SECRET, WEBHOOK_SECRET
from dev.sandbox.webhooks import build_signature_header
from lastloaf.database import get_current_time
from lastloaf.gateways.payment import RefundStatus
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.stores.models import StoreStatus
from tests.listings.factories import create_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import charge_card, create_charged_order, create_pending_order
from tests.payments.factories import create_refund
from tests.stores.factories import create_store


def build_event(event_type: str, object_id: str) -> bytes:
    return json.dumps({"type": event_type, "data": {"object": {"id": object_id}}}).encode()


def post_event(
    client: FlaskClient, body: bytes, signature: str | None = None, path: str = "/webhooks/payments"
) -> TestResponse:
    header = build_signature_header(body, WEBHOOK_SECRET) if signature is None else signature
    return client.post(path, data=body, headers={"Stripe-Signature": header})


def post_success_event(client: FlaskClient, order: Order) -> TestResponse:
    return post_event(client, build_event("payment_intent.succeeded", order.payment_intent_id))


UNKNOWN_INTENT_EVENT = build_event("payment_intent.succeeded", "pi_unknown")


def test_success_event_pays_the_order(client: FlaskClient) -> None:
    order = create_charged_order()

    post_success_event(client, order)

    assert order.status is OrderStatus.PAID


def test_event_is_not_trusted_over_the_processors_state(client: FlaskClient) -> None:
    order = create_pending_order()

    post_success_event(client, order)

    assert order.status is OrderStatus.PENDING_PAYMENT


def test_late_failure_event_does_not_cancel_a_charged_order(client: FlaskClient) -> None:
    order = create_charged_order()

    post_event(client, build_event("payment_intent.payment_failed", order.payment_intent_id))

    assert order.status is OrderStatus.PAID


def test_event_repeated_50_times_takes_effect_once(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=5)
    order = create_pending_order(listing, quantity=2)
    charge_card(order)

    status_codes = {post_success_event(client, order).status_code for _ in range(50)}

    assert status_codes == {204}
    assert listing.quantity_left == 3
    assert list_notification_kinds(listing.store.owner) == [NotificationKind.NEW_ORDER]


def test_processor_outage_asks_for_a_redelivery(
    client: FlaskClient, sandbox: SandboxClient
) -> None:
    order = create_charged_order()
    sandbox.set_faults(error_before_rate=1)

    assert post_success_event(client, order).status_code == 503


def test_refund_event_fails_a_succeeded_refund(client: FlaskClient, sandbox: SandboxClient) -> None:
    refund = create_refund(create_charged_order(card=FAILING_REFUND_CARD))
    sandbox.settle_refunds()

    post_event(client, build_event("refund.failed", refund.processor_refund_id))

    assert refund.status is RefundStatus.FAILED


def test_account_event_activates_the_store(client: FlaskClient) -> None:
    store = create_store(status=StoreStatus.DRAFT)
    body = build_event("account.updated", store.payout_account_id)
    signature = build_signature_header(body, ACCOUNT_WEBHOOK_SECRET)

    post_event(client, body, signature, "/webhooks/payout-accounts")

    assert store.status is StoreStatus.ACTIVE


@pytest.mark.parametrize(
    "body",
    [
        UNKNOWN_INTENT_EVENT,
        build_event("account.updated", "acct_unknown"),
        build_event("customer.created", "cus_1"),
    ],
)
def test_irrelevant_event_is_acknowledged(client: FlaskClient, body: bytes) -> None:
    assert post_event(client, body).status_code == 204


@pytest.mark.parametrize("signature", ["", "v1=00", "t=now,v1=00", "t=1", "t=1,v1=é", ",=,="])
def test_malformed_signature_is_refused(client: FlaskClient, signature: str) -> None:
    assert post_event(client, UNKNOWN_INTENT_EVENT, signature).status_code == 401


@pytest.mark.parametrize(
    ("signed_body", "secret"), [(b"{}", WEBHOOK_SECRET), (UNKNOWN_INTENT_EVENT, "whsec_other")]
)
def test_signature_of_another_body_or_secret_is_refused(
    client: FlaskClient, signed_body: bytes, secret: str
) -> None:
    signature = build_signature_header(signed_body, secret)

    assert post_event(client, UNKNOWN_INTENT_EVENT, signature).status_code == 401


def test_signature_older_than_five_minutes_is_refused(
    client: FlaskClient, time_machine: TimeMachineFixture
) -> None:
    signature = build_signature_header(UNKNOWN_INTENT_EVENT, WEBHOOK_SECRET)

    time_machine.move_to(get_current_time() + timedelta(seconds=302))

    assert post_event(client, UNKNOWN_INTENT_EVENT, signature).status_code == 401


def test_any_matching_signature_is_accepted(client: FlaskClient) -> None:
    header = build_signature_header(UNKNOWN_INTENT_EVENT, WEBHOOK_SECRET)

    response = post_event(client, UNKNOWN_INTENT_EVENT, header.replace(",", ",v1=00,"))

    assert response.status_code == 204


@pytest.mark.parametrize("body", [b"\xff", b"[]", b'{"type": "refund.failed"}'])
def test_signed_body_that_is_not_an_event_is_refused(client: FlaskClient, body: bytes) -> None:
    assert post_event(client, body).json["code"] == "invalidWebhook"
