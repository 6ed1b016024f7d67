import pytest
from flask.testing import FlaskClient

from lastloaf.database import db
from lastloaf.listings.models import Listing
from lastloaf.orders import pickup_codes
from lastloaf.orders.models import Order
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.orders.factories import create_order_in_status, create_paid_order
from tests.orders.helpers import post_verify
from tests.responses import get_error


def create_ready_order(pickup_code: str = "ABC234", listing: Listing | None = None) -> Order:
    order = create_order_in_status("ready", listing)
    order.pickup_code = pickup_code
    db.session.commit()
    return order


@pytest.mark.parametrize("typed_code", ["abc234", " ABC 234\n", "abc-234", "\uff21BC234"])
def test_verification_ignores_case_and_separators(client: FlaskClient, typed_code: str) -> None:
    assert post_verify(client, create_ready_order(), code=typed_code).json["status"] == "completed"


@pytest.mark.parametrize("typed_code", ["ABC235", "ABC", "https://example.com/menu"])
def test_wrong_code_leaves_the_order_ready(client: FlaskClient, typed_code: str) -> None:
    order = create_ready_order()

    response = post_verify(client, order, code=typed_code)

    assert (get_error(response), order.status) == ((422, "wrongPickupCode"), "ready")


def test_another_stores_code_is_wrong(client: FlaskClient) -> None:
    order, other_order = create_ready_order("ABC234"), create_ready_order("XYZ789")

    response = post_verify(client, order, code=other_order.pickup_code)

    assert get_error(response) == (422, "wrongPickupCode")


def test_code_must_belong_to_the_given_order(client: FlaskClient) -> None:
    listing = create_listing()
    order, other_order = (
        create_ready_order("ABC234", listing),
        create_ready_order("XYZ789", listing),
    )

    response = post_verify(client, order, orderId=other_order.id)

    assert get_error(response) == (422, "wrongPickupCode")


@pytest.mark.parametrize(
    ("status", "code"), [("completed", "alreadyCollected"), ("paid", "orderNotConfirmed")]
)
def test_matching_code_in_another_status_names_its_order(
    client: FlaskClient, status: str, code: str
) -> None:
    order = create_order_in_status(status)

    response = post_verify(client, order)

    assert get_error(response) == (409, code)
    assert response.json["details"] == {"orderId": str(order.id), "number": order.number}


def test_generation_skips_a_code_that_the_store_has_used(monkeypatch: pytest.MonkeyPatch) -> None:
    order = create_ready_order("AAAAAA")
    characters = iter("AAAAAABBBBBB")
    monkeypatch.setattr(pickup_codes.secrets, "choice", lambda alphabet: next(characters))

    assert pickup_codes.generate_pickup_code(order.store_id) == "BBBBBB"


def test_operator_never_receives_the_code(client: FlaskClient) -> None:
    order = create_paid_order()

    response = client.get(
        f"/stores/{order.store_id}/orders/{order.id}", headers=build_auth_headers(order.store.owner)
    )

    assert response.json["number"] == order.number
    assert order.pickup_code not in response.text
