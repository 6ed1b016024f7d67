from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

import requests
from flask import Flask

from dev.live_stack.stack import LiveStack
from dev.sandbox.client import SandboxClient
from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.gateways.payment import PaymentGateway
from lastloaf.orders.deadlines import MAX_PAYMENT_DURATION
from lastloaf.orders.models import Order
from lastloaf.orders.tasks import cancel_timed_out_orders
from tests.accounts.factories import create_user
from tests.listings.factories import create_listing
from tests.live.client import LiveClient
from tests.live.synchronization import (
    hold_row_lock,
    list_status_codes,
    run_race,
    run_simultaneously,
    wait_for_blocked_sessions,
    wait_for_outbox,
)
from tests.orders.factories import charge_card, create_charged_order, create_pending_order
from tests.orders.helpers import (
    list_processor_refund_amounts,
    parametrize_participant,
    post_checkout,
    post_sync,
)


@parametrize_participant
def test_deletion_is_refused_when_a_payment_came_first(
    live_client: LiveClient, get_participant: Callable[[Order], User]
) -> None:
    order = create_charged_order()
    delete_account = live_client.delete_account(get_participant(order))

    _, deletion = run_race(order, post_sync(live_client, order), delete_account)

    assert (order.status, deletion.json()["code"]) == ("paid", "openOrdersExist")


@parametrize_participant
def test_payment_is_refunded_when_a_deletion_came_first(
    live_client: LiveClient, get_participant: Callable[[Order], User]
) -> None:
    order = create_charged_order({create_listing(price_cents=400): 1})
    delete_account = live_client.delete_account(get_participant(order))

    run_race(order, delete_account, live_client.post_success_event(order))

    wait_for_outbox()
    assert (order.cancel_reason, list_processor_refund_amounts(order)) == ("accountDeleted", [400])


def create_timed_out_order() -> Order:
    order = create_pending_order(create_listing(price_cents=400))
    order.created_at -= MAX_PAYMENT_DURATION
    db.session.commit()
    return order


def test_timeout_keeps_a_payment_that_came_first(live_client: LiveClient) -> None:
    order = create_timed_out_order()
    charge_card(order)

    run_race(order, post_sync(live_client, order), cancel_timed_out_orders)

    assert [event.status for event in order.timeline] == ["pendingPayment", "paid"]


def test_payment_during_the_timeout_is_refunded(live_client: LiveClient, app: Flask) -> None:
    order = create_timed_out_order()
    send_sync = post_sync(live_client, order)

    def charge_and_sync() -> None:
        with app.app_context():
            charge_card(order)
        send_sync()

    # The timeout has already found the intent unpaid when the card is charged.
    run_race(order, cancel_timed_out_orders, charge_and_sync)

    wait_for_outbox()
    assert (order.cancel_reason, list_processor_refund_amounts(order)) == ("paymentTimeout", [400])


def test_concurrent_checkouts_with_one_key_share_an_order(live_client: LiveClient) -> None:
    send_checkout = post_checkout(live_client, create_user(), {create_listing(): 1})

    responses = run_simultaneously([send_checkout] * 5)

    assert set(list_status_codes(responses)) == {201}
    assert len({response.json()["payment"]["clientSecret"] for response in responses}) == 1


def test_retry_after_the_server_is_killed_makes_one_charge_and_one_order(
    live_client: LiveClient,
    stack: LiveStack,
    sandbox: SandboxClient,
    payment_gateway: PaymentGateway,
) -> None:
    listing = create_listing(quantity_total=5)
    send_checkout = post_checkout(live_client, create_user(), {listing: 1})
    checkout = send_checkout().json()
    sandbox.pay(checkout["payment"]["clientSecret"])
    with ThreadPoolExecutor() as executor, hold_row_lock(listing):
        interrupted_request = executor.submit(send_checkout)
        wait_for_blocked_sessions(1)
        stack.api.stop()
    assert isinstance(interrupted_request.exception(), requests.ConnectionError)
    stack.api.start()

    order = send_checkout().json()["order"]

    assert (order["id"], order["status"]) == (checkout["order"]["id"], "paid")
    assert [intent.status for intent in payment_gateway.list_payment_intents()] == ["succeeded"]
