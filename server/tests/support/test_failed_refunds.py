import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.gateways.payment import RefundStatus
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.support.tasks import escalate_failed_refunds
from tests.accounts.factories import build_auth_headers
from tests.orders.factories import create_order_in_status
from tests.support.helpers import list_items


@pytest.fixture
def order(user: User) -> Order:
    order = create_order_in_status(OrderStatus.REJECTED, buyer=user)
    order.refunds[0].status = RefundStatus.FAILED
    db.session.commit()
    return order


def test_failed_refund_opens_a_thread_for_the_buyer(
    client: FlaskClient, user: User, order: Order
) -> None:
    escalate_failed_refunds()

    [thread] = list_items(client, user, "/support/threads", orderId=order.id)
    assert (thread["status"], thread["lastMessage"]["body"]) == ("open", "refundFailed")


def test_failed_refund_is_escalated_once(client: FlaskClient, user: User, order: Order) -> None:
    escalate_failed_refunds()

    escalate_failed_refunds()

    [thread] = list_items(client, user, "/support/threads")
    assert len(list_items(client, user, f"/support/threads/{thread['id']}/messages")) == 1


def test_successful_refund_opens_no_thread(client: FlaskClient, user: User) -> None:
    create_order_in_status(OrderStatus.REJECTED, buyer=user)

    escalate_failed_refunds()

    assert list_items(client, user, "/support/threads") == []


def test_failed_refund_returns_to_the_inbox_after_its_buyer_is_deleted(
    client: FlaskClient, user: User, agent: User, order: Order
) -> None:
    escalate_failed_refunds()
    client.delete("/me", headers=build_auth_headers(user))

    escalate_failed_refunds()

    [thread] = list_items(client, agent, "/support/inbox")
    assert (thread["order"]["id"], thread["user"]) == (str(order.id), None)
