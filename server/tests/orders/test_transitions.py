from collections.abc import Callable
from itertools import product

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.orders.models import Order, OrderStatus
from lastloaf.orders.transitions import InvalidTransitionError, OrderAction, apply_transition
from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.orders.factories import create_order_in_status, create_paid_order
from tests.orders.helpers import (
    post_action,
    post_cancel,
    post_confirm,
    post_mark_ready,
    post_missing_item,
    post_refund,
    post_reject,
    post_verify,
)
from tests.responses import get_error
from tests.stores.factories import create_store


def post_agent_missing_item(client: FlaskClient, order: Order) -> TestResponse:
    return post_missing_item(client, order, create_agent())


ANY_PAID_STATUS = ["paid", "confirmed", "ready", "completed", "noShow"]
# Written out from the product rules, independently of the table under test.
REQUEST_RULES = {
    post_cancel: (["pendingPayment", "paid"], "cancelled"),
    post_confirm: (["paid"], "confirmed"),
    post_reject: (["paid"], "rejected"),
    post_mark_ready: (["confirmed"], "ready"),
    post_verify: (["confirmed", "ready"], "completed"),
    post_refund: (ANY_PAID_STATUS, "refunded"),
    post_missing_item: (["paid", "confirmed", "ready"], "refunded"),
    post_agent_missing_item: (ANY_PAID_STATUS, "refunded"),
}
PERMITTED_REQUESTS = [
    (send_request, status, target_status)
    for send_request, (statuses, target_status) in REQUEST_RULES.items()
    for status in statuses
]
FORBIDDEN_REQUESTS = [
    (send_request, status)
    for send_request, status in product(REQUEST_RULES, OrderStatus)
    if status not in REQUEST_RULES[send_request][0]
    # An unpaid order has no code to verify.
    and (send_request, status) != (post_verify, "pendingPayment")
]
SYSTEM_RULES = {
    OrderAction.PAY: ["pendingPayment"],
    OrderAction.CANCEL_UNPAID: ["pendingPayment"],
    OrderAction.MARK_NO_SHOW: ["ready"],
    OrderAction.REFUND_UNFULFILLED: ["paid", "confirmed"],
}
FORBIDDEN_SYSTEM_ACTIONS = [
    (action, status)
    for action, status in product(SYSTEM_RULES, OrderStatus)
    if status not in SYSTEM_RULES[action]
]


@pytest.mark.parametrize(("send_request", "status", "expected_status"), PERMITTED_REQUESTS)
def test_permitted_transition_is_applied(
    client: FlaskClient,
    send_request: Callable[..., TestResponse],
    status: str,
    expected_status: str,
) -> None:
    response = send_request(client, create_order_in_status(status))

    assert (response.status_code, response.json["status"]) == (200, expected_status)


@pytest.mark.parametrize(("send_request", "status"), FORBIDDEN_REQUESTS)
def test_forbidden_transition_is_a_409_that_changes_nothing(
    client: FlaskClient, send_request: Callable[..., TestResponse], status: OrderStatus
) -> None:
    order = create_order_in_status(status)
    refund_count = len(order.refunds)

    response = send_request(client, order)

    assert (response.status_code, order.status, len(order.refunds)) == (409, status, refund_count)


@pytest.mark.parametrize(("action", "status"), FORBIDDEN_SYSTEM_ACTIONS)
def test_forbidden_system_transition_raises(action: OrderAction, status: OrderStatus) -> None:
    order = create_order_in_status(status)

    with pytest.raises(InvalidTransitionError):
        apply_transition(order, action)


def test_stale_confirm_reports_the_current_status(client: FlaskClient) -> None:
    order = create_paid_order()
    post_cancel(client, order)

    response = post_confirm(client, order)

    assert get_error(response) == (409, "invalidTransition")
    assert response.json["details"] == {"status": "cancelled"}


def test_timeline_lists_each_status_in_order(client: FlaskClient) -> None:
    order = create_order_in_status("completed")

    response = client.get(f"/orders/{order.id}", headers=build_auth_headers(order.buyer))

    statuses = [event["status"] for event in response.json["timeline"]]
    assert statuses == ["pendingPayment", "paid", "confirmed", "ready", "completed"]


def test_transition_is_announced_to_the_buyer_and_the_operator(
    client: FlaskClient, monkeypatch: pytest.MonkeyPatch
) -> None:
    order = create_paid_order()
    updates = []
    monkeypatch.setattr(
        "lastloaf.orders.messages.emit_order_update", lambda **update: updates.append(update)
    )

    post_confirm(client, order)

    assert [(update["status"], update["user_ids"]) for update in updates] == [
        ("confirmed", [order.buyer_id, order.store.owner_id])
    ]


@pytest.mark.parametrize("action", ["cancel", "sync-payment"])
def test_another_buyer_cannot_act_on_an_order(client: FlaskClient, action: str) -> None:
    assert post_action(client, create_paid_order(), action, create_user()).status_code == 404


@pytest.mark.parametrize("action", ["confirm", "mark-ready"])
def test_another_operator_cannot_act_on_an_order(client: FlaskClient, action: str) -> None:
    assert post_action(client, create_paid_order(), action, create_store().owner).status_code == 404
