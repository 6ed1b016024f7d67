from http import HTTPStatus

import pytest
from flask import Flask
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.api.schemas import convert_to_camel_case
from lastloaf.orders.models import OrderStatus
from tests.contract.access_rules import ALLOWED, RULES
from tests.contract.marketplace import Actor, Marketplace
from tests.contract.operations import OPERATIONS, send_request
from tests.support.helpers import post_thread

READ_OPERATION_IDS = [name for name, operation in OPERATIONS.items() if operation.method == "GET"]


def get_outcome(response: TestResponse) -> str | int:
    # A conflict is reported only after authorization, and an earlier actor's request can cause one.
    is_allowed = response.status_code < 300 or response.status_code == HTTPStatus.CONFLICT
    return ALLOWED if is_allowed else response.status_code


def list_operations_revealing(
    text: str, client: FlaskClient, marketplace: Marketplace, actor: Actor
) -> list[str]:
    return [
        operation_id
        for operation_id in READ_OPERATION_IDS
        if text.encode() in send_request(client, marketplace, operation_id, actor).data
    ]


def test_every_route_has_a_rule(app: Flask) -> None:
    operation_ids = [convert_to_camel_case(view.__name__) for view in app.view_functions.values()]

    assert sorted(operation_ids) == sorted(RULES)


@pytest.mark.parametrize("operation_id", RULES)
def test_route_admits_only_the_actors_of_its_rule(
    client: FlaskClient, marketplace: Marketplace, operation_id: str
) -> None:
    rule = RULES[operation_id]
    # Refused actors go first, so that a 404 cannot be the effect of an allowed deletion.
    actors = sorted(Actor, key=lambda actor: actor in rule.allowed_actors)

    outcomes = {
        actor: get_outcome(send_request(client, marketplace, operation_id, actor))
        for actor in actors
    }

    assert outcomes == {actor: rule.get_outcome(actor) for actor in Actor}


@pytest.mark.parametrize("actor", Actor)
def test_only_the_buyer_can_read_the_pickup_code(
    client: FlaskClient, marketplace: Marketplace, actor: Actor
) -> None:
    code = marketplace.order.pickup_code

    operation_ids = list_operations_revealing(code, client, marketplace, actor)

    assert bool(operation_ids) is (actor is Actor.BUYER), operation_ids


@pytest.mark.parametrize("actor", Actor)
def test_only_the_buyer_and_support_can_read_the_buyers_email(
    client: FlaskClient, marketplace: Marketplace, actor: Actor
) -> None:
    email = marketplace.order.buyer.email

    operation_ids = list_operations_revealing(email, client, marketplace, actor)

    assert bool(operation_ids) is (actor in (Actor.BUYER, Actor.SUPPORT)), operation_ids


@pytest.mark.parametrize(
    ("operation_id", "expected_status"),
    [
        ("getStoreOrder", 404),
        ("relistListings", 404),
        ("createSchedule", 404),
        ("verifyPickup", 422),
    ],
)
def test_own_store_gives_no_access_to_another_stores_resources(
    client: FlaskClient, marketplace: Marketplace, operation_id: str, expected_status: int
) -> None:
    response = send_request(
        client, marketplace, operation_id, Actor.OTHER_OPERATOR, store_id=marketplace.other_store.id
    )

    assert response.status_code == expected_status


def test_batch_does_not_confirm_another_stores_order(
    client: FlaskClient, marketplace: Marketplace
) -> None:
    store_id = marketplace.other_store.id

    send_request(client, marketplace, "confirmOrders", Actor.OTHER_OPERATOR, store_id=store_id)

    assert marketplace.order.status is OrderStatus.PAID


def test_thread_cannot_name_another_users_order(
    client: FlaskClient, marketplace: Marketplace
) -> None:
    user = marketplace.users[Actor.OTHER_BUYER]

    assert post_thread(client, user, orderId=marketplace.order.id).status_code == 404
