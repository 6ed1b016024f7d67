from collections.abc import Callable
from datetime import timedelta
from uuid import uuid4

import pytest
from click.testing import Result
from flask import Flask
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from lastloaf.database import db, get_current_time
from lastloaf.follows.models import OfferAlert
from lastloaf.gateways.payment import PaymentGateway, RefundStatus
from lastloaf.notifications.models import Notification
from lastloaf.orders.models import OrderStatus
from tests.listings.factories import create_listing
from tests.orders.factories import (
    charge_card,
    create_order_in_status,
    create_paid_order,
    create_pending_order,
)
from tests.orders.helpers import post_cancel, post_missing_item
from tests.sandbox.factories import create_intent


@pytest.fixture
def run_audit(app: Flask) -> Callable[..., Result]:
    def invoke_command(*arguments: str) -> Result:
        db.session.commit()
        db.session.expire_all()
        return app.test_cli_runner().invoke(args=["audit-orders", *arguments])

    return invoke_command


@pytest.mark.parametrize("status", OrderStatus)
def test_consistent_order_has_no_findings(
    run_audit: Callable[..., Result], status: OrderStatus
) -> None:
    create_order_in_status(status)

    result = run_audit()

    assert (result.exit_code, result.output) == (0, "Findings: 0\n")


def test_cancellation_after_a_missing_item_has_no_findings(
    client: FlaskClient, run_audit: Callable[..., Result]
) -> None:
    order = create_paid_order(quantity=3)
    post_missing_item(client, order)
    post_cancel(client, order)

    assert run_audit().output == "Findings: 0\n"


def test_finding_sets_exit_code_1(run_audit: Callable[..., Result]) -> None:
    create_listing(quantity_total=5, quantity_left=4)

    assert run_audit().exit_code == 1


def test_unreachable_processor_sets_exit_code_2(
    run_audit: Callable[..., Result], sandbox: SandboxClient
) -> None:
    sandbox.set_faults(error_before_rate=1)

    assert run_audit().exit_code == 2


def test_stock_that_differs_from_the_orders_is_reported(run_audit: Callable[..., Result]) -> None:
    listing = create_listing(quantity_total=5)
    create_paid_order(listing, quantity=2)
    listing.quantity_left = 5

    assert "has quantity_left 5; its orders leave 3" in run_audit().output


def test_charge_without_an_order_is_reported_beyond_the_first_page(
    run_audit: Callable[..., Result], sandbox: SandboxClient, payment_gateway: PaymentGateway
) -> None:
    sandbox.pay(create_intent(payment_gateway).client_secret)
    for _ in range(100):
        create_intent(payment_gateway)

    assert "belongs to no order" in run_audit().output


def test_paid_order_without_a_charge_is_reported(run_audit: Callable[..., Result]) -> None:
    order = create_pending_order()
    order.charged_at = get_current_time()

    assert "is recorded as charged, but has not succeeded" in run_audit().output


@pytest.mark.parametrize(("grace_minutes", "is_reported"), [("10", False), ("0", True)])
def test_unrecorded_charge_is_reported_after_the_grace_period(
    run_audit: Callable[..., Result], grace_minutes: str, is_reported: bool
) -> None:
    charge_card(create_pending_order())

    output = run_audit("--grace-minutes", grace_minutes).output

    assert ("is not recorded" in output) is is_reported


def test_charge_of_another_amount_is_reported(run_audit: Callable[..., Result]) -> None:
    create_paid_order(create_listing(price_cents=400)).total_cents = 500

    assert "is 400 USD, not 500 USD" in run_audit().output


def test_rejected_order_with_a_failed_refund_is_reported(run_audit: Callable[..., Result]) -> None:
    order = create_order_in_status("rejected", create_listing(price_cents=400))
    order.refunds[0].status = RefundStatus.FAILED

    assert "has 400 left to refund" in run_audit().output


def test_failed_refund_of_a_missing_item_is_reported(
    client: FlaskClient, run_audit: Callable[..., Result]
) -> None:
    order = create_paid_order(create_listing(price_cents=400), quantity=3)
    post_missing_item(client, order)
    order.refunds[0].status = RefundStatus.FAILED

    assert "which is paid, has 400 left to refund" in run_audit().output


def test_refunds_above_their_charge_are_reported(run_audit: Callable[..., Result]) -> None:
    order = create_order_in_status("rejected", create_listing(price_cents=400))
    order.refunds[0].amount_cents = 401

    assert "has refunds of 401, above its amount 400" in run_audit().output


def test_refund_made_outside_the_server_is_reported(
    run_audit: Callable[..., Result], payment_gateway: PaymentGateway
) -> None:
    payment_gateway.create_refund(
        refund_id=uuid4(),
        payment_intent_id=create_paid_order().payment_intent_id,
        amount_cents=100,
        currency="USD",
    )

    assert "has no refund row" in run_audit().output


def test_refund_that_the_processor_lacks_is_reported(run_audit: Callable[..., Result]) -> None:
    create_order_in_status("rejected").refunds[0].processor_refund_id = "re_unknown"

    assert "refund re_unknown is recorded as sent" in run_audit().output


def test_overdue_order_is_reported(
    run_audit: Callable[..., Result], time_machine: TimeMachineFixture
) -> None:
    order = create_pending_order()
    time_machine.move_to(order.created_at + timedelta(minutes=26))

    assert "is overdue for its payment timeout" in run_audit().output


def test_unsent_refund_is_reported(
    client: FlaskClient, run_audit: Callable[..., Result], sandbox: SandboxClient
) -> None:
    order = create_paid_order()
    sandbox.set_faults(error_before_rate=1)
    post_cancel(client, order)
    sandbox.set_faults()

    output = run_audit("--grace-minutes", "0").output

    assert f"refunds row {order.refunds[0].id} is overdue" in output


def test_undelivered_notification_is_reported(run_audit: Callable[..., Result]) -> None:
    order = create_paid_order()
    db.session.add(
        Notification(user_id=order.buyer_id, kind="ready", resource_id=order.id, data={})
    )

    assert "notifications row" in run_audit("--grace-minutes", "0").output


def test_undelivered_offer_alert_is_reported(run_audit: Callable[..., Result]) -> None:
    db.session.add(OfferAlert(listing_id=create_listing().id, reason="newOffer"))

    assert "offer_alerts row" in run_audit("--grace-minutes", "0").output


def test_succeeded_refund_whose_poll_is_due_is_not_reported(
    run_audit: Callable[..., Result],
) -> None:
    create_order_in_status("rejected").refunds[0].next_attempt_at = get_current_time()

    assert run_audit("--grace-minutes", "0").exit_code == 0
