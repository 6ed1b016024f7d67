"""The stores, listings and buyers of a fault run, and what each buyer will try to buy."""

from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

from lastloaf.database import get_current_time
from lastloaf.gateways import get_gateways
from tests.accounts.factories import build_auth_headers, create_agent, create_user
from tests.listings.factories import create_listing
from tests.stores.factories import create_store

BUYERS_PER_STORE = 25
SCARCE_QUANTITY = 5
PLENTIFUL_QUANTITY = 100
PRICE_CENTS = 400
DEVICE_RATE = 0.3
# Far enough ahead that no reminder falls due during the run.
PICKUP_LEAD_TIME = timedelta(hours=6)


@dataclass(frozen=True)
class PurchasePlan:
    buyer_headers: dict[str, str]
    operator_headers: dict[str, str]
    agent_headers: dict[str, str]
    cart: dict[UUID, int]
    # Bought instead if checkout finds the scarce listing sold out.
    fallback_cart: dict[UUID, int]


def create_purchase_plans(order_count: int, random: Random) -> list[PurchasePlan]:
    """Create one buyer per order. Consecutive buyers compete for one scarce listing."""
    agent_headers = build_auth_headers(create_agent())
    plans = []
    for first_index in range(0, order_count, BUYERS_PER_STORE):
        buyer_count = min(BUYERS_PER_STORE, order_count - first_index)
        plans += create_store_plans(buyer_count, agent_headers, random)
    return plans


def create_store_plans(
    buyer_count: int, agent_headers: dict[str, str], random: Random
) -> list[PurchasePlan]:
    store = create_store()
    columns = {"price_cents": PRICE_CENTS, "pickup_start": get_current_time() + PICKUP_LEAD_TIME}
    scarce = create_listing(store, quantity_total=SCARCE_QUANTITY, **columns)
    plentiful = create_listing(store, quantity_total=PLENTIFUL_QUANTITY, **columns)
    carts = [
        {scarce.id: 2},
        {scarce.id: 1, plentiful.id: 1},
        {plentiful.id: 2, scarce.id: 1},
        {plentiful.id: 2},
        {plentiful.id: 3},
    ]
    return [
        PurchasePlan(
            buyer_headers=create_buyer_headers(has_device=random.random() < DEVICE_RATE),
            operator_headers=build_auth_headers(store.owner),
            agent_headers=agent_headers,
            cart=random.choice(carts),
            fallback_cart={plentiful.id: 2},
        )
        for _ in range(buyer_count)
    ]


def create_buyer_headers(*, has_device: bool) -> dict[str, str]:
    buyer = create_user()
    if has_device:
        # The device never acknowledges a push, so its notifications take the email fallback.
        get_gateways().push.register(buyer.id, str(uuid4()))
    return build_auth_headers(buyer)
