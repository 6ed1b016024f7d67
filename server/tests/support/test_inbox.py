import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers, create_user
from tests.orders.factories import create_paid_order, create_pending_order
from tests.support.helpers import list_items, send_message, start_thread


@pytest.mark.parametrize("path", ["/support/inbox", "/support/orders?query=1"])
def test_agent_routes_need_the_support_role(client: FlaskClient, user: User, path: str) -> None:
    assert client.get(path, headers=build_auth_headers(user)).status_code == 403


def test_open_inbox_starts_with_the_longest_wait(
    client: FlaskClient, user: User, agent: User
) -> None:
    start_thread(client, user, body="First")
    start_thread(client, create_user(), body="Second")

    threads = list_items(client, agent, "/support/inbox", status="open")

    assert [thread["lastMessage"]["body"] for thread in threads] == ["First", "Second"]


def test_inbox_is_filtered_by_status(client: FlaskClient, user: User, agent: User) -> None:
    start_thread(client, user)
    send_message(client, agent, start_thread(client, user), "Reply")

    [thread] = list_items(client, agent, "/support/inbox", status="answered")

    assert thread["lastMessage"]["body"] == "Reply"


@pytest.mark.parametrize("query_format", ["{number}", " # {number} ", " {email} "])
def test_order_is_found_by_number_or_email(
    client: FlaskClient, user: User, agent: User, query_format: str
) -> None:
    create_pending_order()
    order = create_pending_order(buyer=user)
    query = query_format.format(number=order.number, email=user.email.upper())

    orders = list_items(client, agent, "/support/orders", query=query)

    assert [item["id"] for item in orders] == [str(order.id)]


@pytest.mark.parametrize("query", ["9" * 18, "9" * 30, "%", "unknown@example.com"])
def test_unmatched_query_finds_no_order(client: FlaskClient, agent: User, query: str) -> None:
    create_pending_order()

    assert list_items(client, agent, "/support/orders", query=query) == []


def test_agent_sees_the_buyer_of_an_order(
    client: FlaskClient, user: User | None, agent: User
) -> None:
    order = create_pending_order(buyer=user)

    response = client.get(f"/support/orders/{order.id}", headers=build_auth_headers(agent))

    assert response.json["buyer"]["email"] == user.email


def test_agent_does_not_see_the_pickup_code(client: FlaskClient, agent: User) -> None:
    order = create_paid_order()

    response = client.get(f"/support/orders/{order.id}", headers=build_auth_headers(agent))

    assert (response.status_code, order.pickup_code in response.text) == (200, False)
