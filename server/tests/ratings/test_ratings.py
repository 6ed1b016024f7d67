from typing import Any

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.orders.models import Order
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.orders.factories import create_order_in_status
from tests.orders.helpers import post_action
from tests.responses import get_error


def post_rating(client: FlaskClient, order: Order, stars: float) -> TestResponse:
    return post_action(client, order, "rating", order.buyer, stars=stars)


def get_rating(client: FlaskClient, order: Order) -> dict[str, Any]:
    return client.get(f"/orders/{order.id}/rating", headers=build_auth_headers(order.buyer)).json


def test_unrated_order_has_no_stars(client: FlaskClient) -> None:
    assert get_rating(client, create_order_in_status("completed")) == {"stars": None}


def test_rating_is_saved(client: FlaskClient) -> None:
    order = create_order_in_status("completed")

    post_rating(client, order, 4)

    assert get_rating(client, order) == {"stars": 4}


def test_ratings_update_the_stores_average(client: FlaskClient) -> None:
    listing = create_listing()

    post_rating(client, create_order_in_status("completed", listing), 4)
    post_rating(client, create_order_in_status("completed", listing), 5)

    assert (listing.store.rating_count, listing.store.rating_average) == (2, 4.5)


def test_order_is_rated_once(client: FlaskClient) -> None:
    order = create_order_in_status("completed")
    post_rating(client, order, 4)

    response = post_rating(client, order, 1)

    assert (get_error(response), order.store.rating_sum) == ((409, "alreadyRated"), 4)


@pytest.mark.parametrize("status", ["ready", "noShow", "refunded"])
def test_only_a_completed_order_can_be_rated(client: FlaskClient, status: str) -> None:
    response = post_rating(client, create_order_in_status(status), 4)

    assert get_error(response) == (409, "orderNotCompleted")


@pytest.mark.parametrize("stars", [0, 6, 4.5])
def test_stars_are_a_whole_number_from_1_to_5(client: FlaskClient, stars: float) -> None:
    assert post_rating(client, create_order_in_status("completed"), stars).status_code == 422


def test_operator_cannot_rate_a_buyers_order(client: FlaskClient) -> None:
    order = create_order_in_status("completed")

    assert post_action(client, order, "rating", order.store.owner, stars=5).status_code == 404
