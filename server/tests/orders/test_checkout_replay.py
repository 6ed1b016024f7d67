import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from time_machine import TimeMachineFixture

from dev.sandbox.cards import DECLINED_CARD
from dev.sandbox.client import SandboxClient
from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.gateways.payment import PaymentGateway, PaymentStatus
from lastloaf.listings.models import Listing
from lastloaf.orders import checkout
from lastloaf.orders.cancellation import cancel_order
from lastloaf.orders.models import Order
from tests.accounts.factories import build_auth_headers, create_user
from tests.concurrency import run_concurrently
from tests.listings.factories import create_listing
from tests.orders.helpers import get_intent_status, post_checkout
from tests.responses import get_error
from tests.stores.factories import create_store


@pytest.fixture
def buyer() -> User:
    return create_user()


@pytest.fixture
def cart() -> dict[Listing, int]:
    return {create_listing(): 1}


def get_only_order() -> Order:
    return db.session.scalars(select(Order)).one()


def test_replay_returns_the_same_order_and_client_secret(
    client: FlaskClient, buyer: User, cart: dict[Listing, int]
) -> None:
    first_response = post_checkout(client, buyer, cart)

    assert post_checkout(client, buyer, cart).json == first_response.json


def test_key_with_another_body_is_refused(client: FlaskClient, buyer: User) -> None:
    listing = create_listing()
    post_checkout(client, buyer, {listing: 1})

    assert get_error(post_checkout(client, buyer, {listing: 2})) == (409, "idempotencyKeyReused")


def test_keys_are_scoped_per_buyer(client: FlaskClient, cart: dict[Listing, int]) -> None:
    first_order = post_checkout(client, create_user(), cart).json["order"]

    assert post_checkout(client, create_user(), cart).json["order"]["id"] != first_order["id"]


def test_key_is_required(client: FlaskClient, buyer: User) -> None:
    body = {"items": [{"listingId": create_listing().id, "quantity": 1}], "expectedTotalCents": 400}

    response = client.post("/orders", json=body, headers=build_auth_headers(buyer))

    assert get_error(response) == (422, "validationFailed")


def test_retry_after_an_unreported_charge_gives_one_charge_and_one_order(
    client: FlaskClient, sandbox: SandboxClient, payment_gateway: PaymentGateway, buyer: User
) -> None:
    cart = {create_listing(quantity_total=1): 1}
    sandbox.pay(post_checkout(client, buyer, cart).json["payment"]["clientSecret"])

    response = post_checkout(client, buyer, cart)

    assert (get_only_order().status, response.json["payment"]) == ("paid", None)
    assert len(list(payment_gateway.list_payment_intents())) == 1


def test_replay_after_a_decline_offers_no_payment(
    client: FlaskClient, sandbox: SandboxClient, buyer: User, cart: dict[Listing, int]
) -> None:
    sandbox.pay(post_checkout(client, buyer, cart).json["payment"]["clientSecret"], DECLINED_CARD)

    response = post_checkout(client, buyer, cart)

    assert (response.json["order"]["status"], response.json["payment"]) == ("cancelled", None)


def test_unreachable_processor_is_a_503(
    client: FlaskClient, sandbox: SandboxClient, buyer: User, cart: dict[Listing, int]
) -> None:
    sandbox.set_faults(error_before_rate=1)

    assert get_error(post_checkout(client, buyer, cart)) == (503, "paymentProcessorUnavailable")


@pytest.mark.parametrize("fault", ["error_before_rate", "error_after_rate"])
def test_replay_resumes_after_a_processor_failure(
    client: FlaskClient, sandbox: SandboxClient, buyer: User, cart: dict[Listing, int], fault: str
) -> None:
    sandbox.set_faults(**{fault: 1}, fault_limit=10)
    post_checkout(client, buyer, cart)
    sandbox.set_faults()

    intent = sandbox.pay(post_checkout(client, buyer, cart).json["payment"]["clientSecret"])

    assert intent["id"] == get_only_order().payment_intent_id


def test_replay_reuses_the_intent_after_a_crash_before_it_was_attached(
    client: FlaskClient,
    monkeypatch: pytest.MonkeyPatch,
    payment_gateway: PaymentGateway,
    buyer: User,
    cart: dict[Listing, int],
) -> None:
    with monkeypatch.context() as patch:
        patch.setattr(checkout, "attach_payment_intent", lambda order, intent: None)
        post_checkout(client, buyer, cart)

    post_checkout(client, buyer, cart)

    [intent] = payment_gateway.list_payment_intents()
    assert get_only_order().payment_intent_id == intent.id


def test_intent_is_cancelled_if_its_order_was_cancelled_during_its_creation(
    client: FlaskClient, monkeypatch: pytest.MonkeyPatch, buyer: User, cart: dict[Listing, int]
) -> None:
    attach_payment_intent = checkout.attach_payment_intent
    monkeypatch.setattr(
        checkout,
        "attach_payment_intent",
        lambda order, intent: attach_payment_intent(cancel_order(order), intent),
    )

    response = post_checkout(client, buyer, cart)

    assert response.json["payment"] is None
    assert get_intent_status(get_only_order()) is PaymentStatus.CANCELED


def test_order_is_cancelled_if_the_processor_rejects_its_intent(
    client: FlaskClient, buyer: User
) -> None:
    listing = create_listing(create_store(payout_account_id="acct_closed"))

    post_checkout(client, buyer, {listing: 1})

    assert get_only_order().cancel_reason == "paymentFailed"


def test_concurrent_requests_with_one_key_create_one_order(buyer: User) -> None:
    cart = {create_listing().id: 1}

    order_ids = run_concurrently(
        lambda _: checkout.insert_order(buyer.id, cart, 400, "key").id, range(8)
    )

    assert set(order_ids) == {get_only_order().id}


def test_replay_after_the_offer_ended_is_refused_before_any_charge(
    client: FlaskClient, buyer: User, time_machine: TimeMachineFixture
) -> None:
    listing = create_listing()
    post_checkout(client, buyer, {listing: 1})
    time_machine.move_to(listing.available_until)

    assert get_error(post_checkout(client, buyer, {listing: 1})) == (409, "cartChanged")


def test_replay_returns_the_paid_order_that_took_the_last_unit(
    client: FlaskClient, sandbox: SandboxClient, buyer: User
) -> None:
    cart = {create_listing(quantity_total=1): 1}
    sandbox.pay(post_checkout(client, buyer, cart).json["payment"]["clientSecret"])

    assert post_checkout(client, buyer, cart).json["order"]["status"] == "paid"
