from collections.abc import Callable

import pytest

from dev.sandbox.cards import FAILING_REFUND_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.orders.cancellation import cancel_order
from lastloaf.payments.refund_delivery import sync_refund
from tests.accounts.factories import create_agent
from tests.listings.factories import create_listing
from tests.live.client import DeferredRequest, LiveClient
from tests.live.synchronization import list_status_codes, run_race, wait_for_outbox
from tests.orders.factories import create_order_in_status, create_paid_order
from tests.orders.helpers import (
    list_processor_refund_amounts,
    post_action,
    post_cancel,
    post_confirm,
    post_missing_item,
    post_refund,
    post_reject,
    post_verify,
)


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_status"),
    [(post_cancel, post_confirm, "cancelled"), (post_confirm, post_cancel, "confirmed")],
)
def test_only_the_first_of_cancel_and_confirm_wins(
    live_client: LiveClient,
    first_action: Callable[..., DeferredRequest],
    second_action: Callable[..., DeferredRequest],
    expected_status: str,
) -> None:
    order = create_paid_order()

    responses = run_race(order, first_action(live_client, order), second_action(live_client, order))

    assert list_status_codes(responses) == [200, 409]
    assert [event.status for event in order.timeline] == ["pendingPayment", "paid", expected_status]


def test_second_verification_reports_already_collected(live_client: LiveClient) -> None:
    order = create_order_in_status("ready")

    first, second = run_race(order, *[post_verify(live_client, order)] * 2)

    assert (first.json()["status"], second.json()["code"]) == ("completed", "alreadyCollected")


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_amounts"),
    [
        (post_refund, post_refund, [800]),
        (post_cancel, post_refund, [800]),
        (post_reject, post_cancel, [800]),
        (post_refund, post_missing_item, [800]),
        (post_missing_item, post_missing_item, [400]),
        (post_missing_item, post_refund, [400, 400]),
    ],
)
def test_concurrent_refunds_return_each_unit_once(
    live_client: LiveClient,
    first_action: Callable[..., DeferredRequest],
    second_action: Callable[..., DeferredRequest],
    expected_amounts: list[int],
) -> None:
    order = create_paid_order(create_listing(price_cents=400), quantity=2)

    run_race(order, first_action(live_client, order), second_action(live_client, order))

    wait_for_outbox()
    assert list_processor_refund_amounts(order) == expected_amounts


def test_failed_refund_is_sent_again_only_once(
    live_client: LiveClient, sandbox: SandboxClient
) -> None:
    order = cancel_order(create_paid_order(card=FAILING_REFUND_CARD))
    sandbox.settle_refunds()
    sync_refund(order.refunds[0].processor_refund_id)

    responses = run_race(
        order, *[post_action(live_client, order, "resend-refund", create_agent())] * 2
    )

    assert list_status_codes(responses) == [200, 409]
