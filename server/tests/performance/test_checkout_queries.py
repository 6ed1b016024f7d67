"""Counts include the notification tasks, which the tests run eagerly."""

from flask.testing import FlaskClient

from lastloaf.listings.models import Listing
from tests.accounts.factories import create_user
from tests.listings.factories import create_listing
from tests.orders.factories import create_charged_order
from tests.orders.helpers import post_checkout, post_sync
from tests.statements import count_statements
from tests.stores.factories import create_store


def create_cart(line_count: int) -> dict[Listing, int]:
    store = create_store()
    return {create_listing(store): 1 for _ in range(line_count)}


def count_creation_statements(client: FlaskClient, line_count: int) -> int:
    return count_statements(post_checkout, client, create_user(), create_cart(line_count))


def count_payment_statements(client: FlaskClient, line_count: int) -> int:
    return count_statements(post_sync, client, create_charged_order(create_cart(line_count)))


def test_order_creation_query_count_does_not_grow_with_the_cart(client: FlaskClient) -> None:
    assert count_creation_statements(client, 5) == count_creation_statements(client, 1)


def test_payment_adds_one_stock_update_for_each_further_line(client: FlaskClient) -> None:
    assert count_payment_statements(client, 5) == count_payment_statements(client, 1) + 4
