import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from dev.sandbox.cards import FAILING_REFUND_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.orders.models import Order
from lastloaf.payments.refund_delivery import sync_refund
from tests.accounts.factories import create_agent
from tests.listings.factories import create_listing
from tests.orders.factories import create_paid_order
from tests.orders.helpers import post_action, post_missing_item, post_refund
from tests.responses import get_error


@pytest.fixture
def order() -> Order:
    return create_paid_order(create_listing(price_cents=400), quantity=3, card=FAILING_REFUND_CARD)


def fail_first_refund(sandbox: SandboxClient, order: Order) -> None:
    sandbox.settle_refunds()
    sync_refund(order.refunds[0].processor_refund_id)


def post_resend(client: FlaskClient, order: Order) -> TestResponse:
    return post_action(client, order, "resend-refund", create_agent())


def list_refund_amounts(response: TestResponse) -> list[int]:
    return [refund["amountCents"] for refund in response.json["refunds"]]


def test_failed_full_refund_is_sent_again(
    client: FlaskClient, sandbox: SandboxClient, order: Order
) -> None:
    post_refund(client, order)
    fail_first_refund(sandbox, order)

    assert list_refund_amounts(post_resend(client, order)) == [1200, 1200]


def test_failed_partial_refund_is_sent_again_without_refunding_the_rest(
    client: FlaskClient, sandbox: SandboxClient, order: Order
) -> None:
    post_missing_item(client, order)
    fail_first_refund(sandbox, order)

    response = post_resend(client, order)

    assert (response.json["status"], list_refund_amounts(response)) == ("paid", [400, 400])


def test_failed_refund_is_sent_again_only_once(
    client: FlaskClient, sandbox: SandboxClient, order: Order
) -> None:
    post_missing_item(client, order)
    fail_first_refund(sandbox, order)
    post_resend(client, order)

    assert get_error(post_resend(client, order)) == (409, "noFailedRefund")


def test_full_refund_covers_a_failed_partial_refund(
    client: FlaskClient, sandbox: SandboxClient, order: Order
) -> None:
    post_missing_item(client, order)
    fail_first_refund(sandbox, order)

    response = post_refund(client, order)

    assert (response.json["owedCents"], list_refund_amounts(response)) == (0, [400, 1200])
