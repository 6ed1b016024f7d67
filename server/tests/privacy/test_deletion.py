from collections.abc import Callable

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from lastloaf.config import Config
from lastloaf.database import db
from lastloaf.listings.models import ListingStatus, Photo
from lastloaf.listings.tasks import delete_expired_photos
from lastloaf.orders.models import OPEN_STATUSES, CancelReason, Order, OrderStatus
from lastloaf.schedules.models import Schedule
from lastloaf.stores.models import StoreStatus
from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.accounts.helpers import sign_in_by_email_link
from tests.listings.factories import create_listing
from tests.listings.helpers import upload_photo
from tests.orders.factories import create_order_in_status, create_paid_order, create_pending_order
from tests.orders.helpers import parametrize_participant, post_action
from tests.outages import simulate_broker_outage
from tests.responses import get_error
from tests.stores.factories import create_store
from tests.table_search import list_tables_containing


def delete_account(client: FlaskClient, user: User) -> TestResponse:
    return client.delete("/me", headers=build_auth_headers(user))


@pytest.mark.parametrize("attribute", ["email", "display_name", "id"])
def test_personal_data_is_in_no_table(
    client: FlaskClient, active_user: User, attribute: str
) -> None:
    value = str(getattr(active_user, attribute))
    assert "users" in list_tables_containing(value)

    delete_account(client, active_user)

    assert list_tables_containing(value) == []


def test_photo_files_are_removed(client: FlaskClient, config: Config, active_user: User) -> None:
    file_pattern = f"{db.session.scalar(select(Photo.id))}*"
    assert list(config.photo_directory.rglob(file_pattern))

    delete_account(client, active_user)

    assert list(config.photo_directory.rglob(file_pattern)) == []


@pytest.mark.parametrize("action", ["reject", "refund"])
def test_reason_that_names_the_buyer_is_in_no_table(client: FlaskClient, action: str) -> None:
    order = create_paid_order()
    user = order.store.owner if action == "reject" else create_agent()
    post_action(client, order, action, user, reason="Wilhelmina phoned")
    assert list_tables_containing("Wilhelmina")

    delete_account(client, order.buyer)

    assert list_tables_containing("Wilhelmina") == []


def test_unused_photo_is_removed_by_beat_after_a_broker_outage(client: FlaskClient) -> None:
    owner = create_store().owner
    photo_url = upload_photo(client, owner).json["url"]

    with simulate_broker_outage():
        delete_account(client, owner)
    delete_expired_photos()

    assert client.get(photo_url).status_code == 404


def test_schedules_are_removed(client: FlaskClient, active_user: User) -> None:
    delete_account(client, active_user)

    assert db.session.scalars(select(Schedule)).all() == []


def test_token_is_refused_after_deletion(client: FlaskClient) -> None:
    headers = build_auth_headers(create_user())

    client.delete("/me", headers=headers)

    assert client.get("/me", headers=headers).status_code == 401


def test_email_can_sign_up_again(client: FlaskClient) -> None:
    delete_account(client, create_user(email="ada@example.com"))

    assert sign_in_by_email_link(client, "ada@example.com").json["isNewUser"]


def test_store_and_listings_go_offline(client: FlaskClient) -> None:
    listing = create_listing()

    delete_account(client, listing.store.owner)

    assert (listing.store.status, listing.status) == (StoreStatus.SUSPENDED, ListingStatus.EXPIRED)


def test_past_order_is_kept_without_its_buyer(client: FlaskClient) -> None:
    order = create_order_in_status(OrderStatus.COMPLETED)

    delete_account(client, order.buyer)

    assert (order.status, order.buyer_id) == (OrderStatus.COMPLETED, None)


@pytest.mark.parametrize("status", OPEN_STATUSES)
@parametrize_participant
def test_open_order_refuses_deletion(
    client: FlaskClient, status: OrderStatus, get_participant: Callable[[Order], User]
) -> None:
    response = delete_account(client, get_participant(create_order_in_status(status)))

    assert get_error(response) == (409, "openOrdersExist")


@parametrize_participant
def test_unpaid_order_is_cancelled(
    client: FlaskClient, get_participant: Callable[[Order], User]
) -> None:
    order = create_pending_order()

    delete_account(client, get_participant(order))

    assert order.cancel_reason is CancelReason.ACCOUNT_DELETED
