import re
from collections import Counter
from collections.abc import Callable
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from dev.sandbox.cards import DECLINED_CARD, THREE_D_SECURE_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.database import db
from lastloaf.gateways import Gateways
from lastloaf.gateways.payment import PaymentStatus
from lastloaf.listings.editing import delete_listing
from lastloaf.listings.models import Listing, ListingStatus
from lastloaf.orders.payment_sync import sync_payment_intent
from lastloaf.stores.lifecycle import suspend_store
from tests.concurrency import run_concurrently
from tests.listings.factories import create_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import (
    charge_card,
    create_cart_order,
    create_paid_order,
    create_pending_order,
    pay_order,
)
from tests.orders.helpers import (
    get_intent_status,
    list_processor_refund_amounts,
    post_cancel,
    post_sync,
)
from tests.responses import get_error


def test_successful_payment_gives_the_buyer_a_pickup_code(client: FlaskClient) -> None:
    order = create_pending_order()
    charge_card(order)

    response = post_sync(client, order)

    assert response.json["status"] == "paid"
    assert re.fullmatch("[A-HJKMNP-Z2-9]{6}", response.json["pickupCode"])


def test_payment_decrements_stock() -> None:
    listing = create_listing(quantity_total=5)

    create_paid_order(listing, quantity=2)

    assert listing.quantity_left == 3


def test_payment_notifies_the_operator() -> None:
    assert list_notification_kinds(create_paid_order().store.owner) == ["newOrder"]


def test_payment_emails_the_buyer_a_receipt(gateways: Gateways) -> None:
    order = create_paid_order(create_listing(title="Rye loaf"))

    [receipt] = [email for email in gateways.email.messages if order.buyer.email in email["To"]]
    assert "Rye loaf" in receipt.get_body(["plain"]).get_content()


def test_sync_before_payment_changes_nothing(client: FlaskClient) -> None:
    assert post_sync(client, create_pending_order()).json["status"] == "pendingPayment"


def test_order_stays_pending_during_3d_secure() -> None:
    assert create_paid_order(card=THREE_D_SECURE_CARD).status == "pendingPayment"


def test_decline_cancels_the_order() -> None:
    assert create_paid_order(card=DECLINED_CARD).cancel_reason == "paymentFailed"


def test_decline_keeps_stock() -> None:
    listing = create_listing(quantity_total=5)

    create_paid_order(listing, card=DECLINED_CARD)

    assert listing.quantity_left == 5


def test_decline_cancels_the_intent() -> None:
    assert get_intent_status(create_paid_order(card=DECLINED_CARD)) is PaymentStatus.CANCELED


def test_sync_with_an_unreachable_processor_is_a_503(
    client: FlaskClient, sandbox: SandboxClient
) -> None:
    order = create_pending_order()
    sandbox.set_faults(error_before_rate=1)

    assert get_error(post_sync(client, order)) == (503, "paymentProcessorUnavailable")


@pytest.mark.parametrize(
    "end_offer",
    [
        pytest.param(lambda listing: create_paid_order(listing, quantity=5), id="sold out"),
        pytest.param(lambda listing: setattr(listing, "status", ListingStatus.PAUSED), id="paused"),
        pytest.param(delete_listing, id="deleted"),
        pytest.param(lambda listing: suspend_store(listing.store), id="store suspended"),
    ],
)
def test_payment_for_an_unavailable_line_is_refunded(
    end_offer: Callable[[Listing], object],
) -> None:
    listing = create_listing(quantity_total=5, price_cents=400)
    order = create_pending_order(listing)
    end_offer(listing)
    db.session.commit()

    pay_order(order)

    assert (order.cancel_reason, list_processor_refund_amounts(order)) == ("soldOut", [400])


def test_payment_after_the_offer_expired_is_refunded(time_machine: TimeMachineFixture) -> None:
    listing = create_listing(price_cents=400)
    order = create_pending_order(listing)
    time_machine.move_to(listing.available_until + timedelta(minutes=1))

    assert list_processor_refund_amounts(pay_order(order)) == [400]


def test_one_sold_out_line_leaves_the_stock_of_the_others() -> None:
    loaf = create_listing(quantity_total=5)
    cake = create_listing(loaf.store, quantity_total=1)
    order = create_cart_order({loaf: 2, cake: 1})
    create_paid_order(cake)

    pay_order(order)

    assert loaf.quantity_left == 5


def test_sold_out_buyer_is_notified() -> None:
    listing = create_listing(quantity_total=1)
    order = create_pending_order(listing)
    create_paid_order(listing)

    assert list_notification_kinds(pay_order(order).buyer) == ["cancelled"]


def test_cancelling_an_order_with_an_unreported_charge_refunds_it(client: FlaskClient) -> None:
    order = create_pending_order(create_listing(price_cents=400))
    charge_card(order)

    post_cancel(client, order)

    assert (order.status, list_processor_refund_amounts(order)) == ("cancelled", [400])


def test_unknown_intent_is_ignored() -> None:
    order = create_pending_order()
    charge_card(order)

    sync_payment_intent("pi_unknown")

    assert order.status == "pendingPayment"


def test_50_duplicate_events_apply_the_payment_once() -> None:
    listing = create_listing(quantity_total=5)
    order = create_pending_order(listing)
    charge_card(order)

    run_concurrently(sync_payment_intent, [order.payment_intent_id] * 50)

    assert (listing.quantity_left, list_notification_kinds(order.store.owner)) == (4, ["newOrder"])


def test_duplicate_events_refund_a_sold_out_payment_once() -> None:
    listing = create_listing(quantity_total=1, price_cents=400)
    order = create_pending_order(listing)
    create_paid_order(listing)
    charge_card(order)

    run_concurrently(sync_payment_intent, [order.payment_intent_id] * 8)

    assert list_processor_refund_amounts(order) == [400]


def test_50_concurrent_payments_for_5_units_leave_5_paid_and_45_refunded() -> None:
    listing = create_listing(quantity_total=5, price_cents=400)
    orders = [create_pending_order(listing) for _ in range(50)]
    intent_ids = [charge_card(order)["id"] for order in orders]

    run_concurrently(sync_payment_intent, intent_ids)

    outcomes = Counter((order.status, *list_processor_refund_amounts(order)) for order in orders)
    assert outcomes == {("paid",): 5, ("cancelled", 400): 45}
    assert (listing.quantity_left, listing.status) == (0, ListingStatus.SOLD_OUT)
