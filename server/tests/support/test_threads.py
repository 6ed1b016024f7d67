import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from lastloaf.notifications.models import NotificationKind
from tests.accounts.factories import build_auth_headers, create_user
from tests.notifications.helpers import list_notification_kinds
from tests.orders.factories import create_pending_order
from tests.support.helpers import list_items, post_thread, send_message, start_thread


def get_thread(client: FlaskClient, user: User, thread_path: str) -> TestResponse:
    return client.get(thread_path, headers=build_auth_headers(user))


def close_thread(client: FlaskClient, user: User, thread_path: str) -> TestResponse:
    return client.post(f"{thread_path}/close", headers=build_auth_headers(user))


def test_new_thread_is_open_with_its_message(client: FlaskClient, user: User) -> None:
    thread = post_thread(client, user, body=" Where is the store? ").json

    assert (thread["status"], thread["lastMessage"]["body"]) == ("open", "Where is the store?")


@pytest.mark.parametrize(("body", "expected_code"), [(" ", "required"), ("a" * 4001, "tooLong")])
def test_message_length_is_limited(
    client: FlaskClient, user: User, body: str, expected_code: str
) -> None:
    assert post_thread(client, user, body=body).json["fields"] == {"body": expected_code}


def test_message_of_4000_emoji_is_accepted(client: FlaskClient, user: User) -> None:
    assert post_thread(client, user, body="\N{BREAD}" * 4000).status_code == 201


def test_user_message_notifies_the_agents(client: FlaskClient, user: User, agent: User) -> None:
    start_thread(client, user)

    assert list_notification_kinds(agent) == [NotificationKind.SUPPORT_MESSAGE]


def test_agent_reply_notifies_the_user(client: FlaskClient, user: User, agent: User) -> None:
    send_message(client, agent, start_thread(client, user), "Hello")

    assert list_notification_kinds(user) == [NotificationKind.SUPPORT_MESSAGE]


def test_agent_reply_marks_the_thread_answered(
    client: FlaskClient, user: User, agent: User
) -> None:
    thread_path = start_thread(client, user)

    send_message(client, agent, thread_path, "Hello")

    assert get_thread(client, user, thread_path).json["status"] == "answered"


def test_agent_writes_as_a_user_in_their_own_thread(client: FlaskClient, agent: User) -> None:
    message = send_message(client, agent, start_thread(client, agent), "Hello").json

    assert message["authorRole"] == "user"


def test_agent_closes_a_thread(client: FlaskClient, user: User, agent: User) -> None:
    assert close_thread(client, agent, start_thread(client, user)).json["status"] == "closed"


def test_user_cannot_close_a_thread(client: FlaskClient, user: User) -> None:
    assert close_thread(client, user, start_thread(client, user)).status_code == 403


def test_user_message_reopens_a_closed_thread(client: FlaskClient, user: User, agent: User) -> None:
    thread_path = start_thread(client, user)
    close_thread(client, agent, thread_path)

    send_message(client, user, thread_path, "One more thing")

    assert get_thread(client, user, thread_path).json["status"] == "open"


def test_another_user_cannot_read_a_thread(client: FlaskClient, user: User) -> None:
    assert get_thread(client, create_user(), start_thread(client, user)).status_code == 404


def test_another_user_cannot_write_in_a_thread(client: FlaskClient, user: User) -> None:
    assert send_message(client, create_user(), start_thread(client, user), "Hi").status_code == 404


def test_messages_are_paged_newest_first(client: FlaskClient, user: User) -> None:
    thread_path = start_thread(client, user, body="First")
    send_message(client, user, thread_path, "Second")
    first_page = client.get(f"{thread_path}/messages?limit=1", headers=build_auth_headers(user))

    items = list_items(
        client, user, f"{thread_path}/messages", cursor=first_page.json["nextCursor"]
    )

    assert [item["body"] for item in first_page.json["items"] + items] == ["Second", "First"]


def test_thread_list_shows_each_last_message(client: FlaskClient, user: User) -> None:
    first_thread_path = start_thread(client, user, body="First")
    start_thread(client, user, body="Second")
    send_message(client, user, first_thread_path, "Third")

    threads = list_items(client, user, "/support/threads")

    assert [thread["lastMessage"]["body"] for thread in threads] == ["Third", "Second"]


def test_thread_about_an_order_is_reused(client: FlaskClient, user: User) -> None:
    order_id = create_pending_order(buyer=user).id
    start_thread(client, user, orderId=order_id)

    start_thread(client, user, orderId=order_id, body="Again")

    [thread] = list_items(client, user, "/support/threads")
    assert thread["lastMessage"]["body"] == "Again"


def test_threads_are_filtered_by_order(client: FlaskClient, user: User) -> None:
    order = create_pending_order(buyer=user)
    start_thread(client, user)
    start_thread(client, user, orderId=order.id)

    [thread] = list_items(client, user, "/support/threads", orderId=order.id)

    assert thread["order"]["number"] == order.number


def test_operator_has_a_separate_thread_about_an_order(client: FlaskClient, user: User) -> None:
    order = create_pending_order(buyer=user)
    buyer_thread_path = start_thread(client, user, orderId=order.id)

    assert start_thread(client, order.store.owner, orderId=order.id) != buyer_thread_path


def test_thread_tells_a_sale_from_a_purchase(client: FlaskClient, user: User) -> None:
    order = create_pending_order(buyer=user)

    buyer_thread = post_thread(client, user, orderId=order.id).json
    operator_thread = post_thread(client, order.store.owner, orderId=order.id).json

    assert (buyer_thread["isStoreOrder"], operator_thread["isStoreOrder"]) == (False, True)


def test_thread_cannot_link_the_order_of_another_user(client: FlaskClient, user: User) -> None:
    assert post_thread(client, user, orderId=create_pending_order().id).status_code == 404
