from types import SimpleNamespace

import pytest
from flask.testing import FlaskClient

from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.follows.factories import create_follower
from tests.listings.factories import create_listing
from tests.orders.factories import create_paid_order
from tests.schedules.factories import create_schedule
from tests.statements import count_statements
from tests.stores.factories import create_store
from tests.support.helpers import send_message, start_thread

ROW_COUNT = 3


@pytest.fixture
def marketplace(client: FlaskClient) -> SimpleNamespace:
    """Give every list at least ROW_COUNT rows, which refer to different stores and users."""
    stores = [create_store() for _ in range(ROW_COUNT)]
    store, buyer = stores[0], create_follower(*stores)
    for other_store in stores:
        order = create_paid_order(create_listing(other_store), buyer=buyer)
        thread_path = start_thread(client, buyer, orderId=str(order.id))
        start_thread(client, create_user())
        create_schedule(create_listing(store))
    for _ in range(ROW_COUNT):
        send_message(client, create_agent(), thread_path, "Hello")
    return SimpleNamespace(
        store=store, buyer=buyer, operator=store.owner, agent=create_agent(), thread=thread_path
    )


@pytest.mark.parametrize(
    ("role", "url_template"),
    [
        ("buyer", "/listings?lat={store.lat}&lng={store.lng}"),
        ("buyer", "/stores/{store.id}/offers?"),
        ("buyer", "/following/stores?"),
        ("buyer", "/following/listings?"),
        ("buyer", "/orders?"),
        ("buyer", "/support/threads?"),
        ("buyer", "{thread}/messages?"),
        ("operator", "/stores/{store.id}/listings?group=current"),
        ("operator", "/stores/{store.id}/schedules?"),
        ("agent", "/support/inbox?status=open"),
        ("agent", "/support/orders?query={buyer.email}"),
    ],
)
def test_query_count_does_not_grow_with_the_page(
    client: FlaskClient, marketplace: SimpleNamespace, role: str, url_template: str
) -> None:
    url = url_template.format(**vars(marketplace))
    headers = build_auth_headers(getattr(marketplace, role))

    def get_page(limit: int) -> None:
        assert len(client.get(f"{url}&limit={limit}", headers=headers).json["items"]) == limit

    assert count_statements(get_page, ROW_COUNT) == count_statements(get_page, 1)


@pytest.mark.parametrize("path", ["/listings", "/map/stores"])
def test_nearest_ring_is_read_with_one_query_after_the_user(
    client: FlaskClient, marketplace: SimpleNamespace, path: str
) -> None:
    store = marketplace.store
    url = f"{path}?lat={store.lat}&lng={store.lng}&radiusKm=0.1"
    headers = build_auth_headers(marketplace.buyer)

    assert count_statements(client.get, url, headers=headers) == 2
