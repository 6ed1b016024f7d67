from typing import Any
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from lastloaf.orders.models import Order
from lastloaf.payments.tasks import resend_refunds
from tests.accounts.factories import create_agent
from tests.listings.factories import create_listing
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import create_cart_order, create_paid_order, pay_order
from tests.orders.helpers import (
    list_processor_refund_amounts,
    post_action,
    post_missing_item,
    post_refund,
)
from tests.responses import get_error


@pytest.fixture
def order() -> Order:
    return create_paid_order(create_listing(price_cents=400, quantity_total=5), quantity=3)


def test_support_refund_records_its_amount_actor_and_reason(
    client: FlaskClient, order: Order
) -> None:
    [refund] = post_refund(client, order).json["refunds"]

    assert (refund["amountCents"], refund["actor"], refund["reason"]) == (
        1200,
        "support",
        "Stale bread",
    )


def test_support_refund_notifies_the_buyer_and_the_operator(
    client: FlaskClient, order: Order
) -> None:
    post_refund(client, order)

    assert list_notification_kinds(order.buyer) == ["receipt", "refunded"]
    assert list_notification_kinds(order.store.owner) == ["newOrder", "refunded"]


def test_operator_cannot_make_a_support_refund(client: FlaskClient, order: Order) -> None:
    assert post_action(client, order, "refund", order.store.owner, reason="x").status_code == 403


def test_full_refund_covers_only_what_is_not_yet_refunded(
    client: FlaskClient, order: Order
) -> None:
    post_missing_item(client, order)

    post_refund(client, order)

    assert list_processor_refund_amounts(order) == [400, 800]


def test_refund_made_during_a_processor_outage_is_sent_later(
    client: FlaskClient, sandbox: SandboxClient, time_machine: TimeMachineFixture, order: Order
) -> None:
    sandbox.set_faults(error_before_rate=1)
    post_refund(client, order)
    sandbox.set_faults()

    time_machine.move_to(order.refunds[0].next_attempt_at)
    resend_refunds()

    assert list_processor_refund_amounts(order) == [1200]


def test_missing_units_are_refunded(client: FlaskClient, order: Order) -> None:
    post_missing_item(client, order, quantity=2)

    assert list_processor_refund_amounts(order) == [800]


def test_order_stays_open_while_a_unit_is_left(client: FlaskClient, order: Order) -> None:
    assert post_missing_item(client, order, quantity=2).json["status"] == "paid"


def test_missing_units_are_not_restored_to_stock(client: FlaskClient) -> None:
    listing = create_listing(quantity_total=5)

    post_missing_item(client, create_paid_order(listing, quantity=2))

    assert listing.quantity_left == 3


def test_order_stays_open_while_another_line_is_left(client: FlaskClient) -> None:
    loaf = create_listing()
    order = pay_order(create_cart_order({loaf: 1, create_listing(loaf.store): 1}))

    response = post_missing_item(client, order)

    assert response.json["status"] == "paid"
    assert [item["refundedQuantity"] for item in response.json["items"]] == [1, 0]


def test_last_missing_unit_refunds_the_order(client: FlaskClient, order: Order) -> None:
    post_missing_item(client, order, quantity=2)

    post_missing_item(client, order, refundedQuantity=2)

    assert (order.status, list_processor_refund_amounts(order)) == ("refunded", [400, 800])


def test_repeated_report_does_not_refund_twice(client: FlaskClient, order: Order) -> None:
    post_missing_item(client, order)

    response = post_missing_item(client, order)

    assert get_error(response) == (409, "refundQuantityChanged")
    assert list_processor_refund_amounts(order) == [400]


@pytest.mark.parametrize("line", [{"quantity": 4}, {"quantity": 0}, {"itemId": uuid4()}])
def test_invalid_missing_item_is_refused(
    client: FlaskClient, order: Order, line: dict[str, Any]
) -> None:
    assert get_error(post_missing_item(client, order, **line)) == (422, "validationFailed")


def test_operator_is_not_notified_of_their_own_refund(client: FlaskClient, order: Order) -> None:
    post_missing_item(client, order)

    assert list_notification_kinds(order.store.owner) == ["newOrder"]


def test_operator_is_notified_of_an_agents_partial_refund(
    client: FlaskClient, order: Order
) -> None:
    post_missing_item(client, order, create_agent())

    assert list_notification_kinds(order.store.owner) == ["newOrder", "refunded"]


def test_buyer_cannot_report_missing_items(client: FlaskClient, order: Order) -> None:
    assert post_missing_item(client, order, order.buyer).status_code == 404
