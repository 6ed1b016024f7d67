"""Demo orders, paid through the sandbox processor."""

from uuid import uuid4

from dev.demo.client import ApiClient
from dev.demo.data import Json
from dev.sandbox.client import SandboxClient
from lastloaf.config import get_config


def place_order(buyer: ApiClient, *lines: tuple[Json, int]) -> Json:
    """Order and pay for `lines`, each a listing and its quantity."""
    checkout = buyer.send(
        "POST",
        "/orders",
        headers={"Idempotency-Key": str(uuid4())},
        json={
            "items": [
                {"listingId": listing["id"], "quantity": quantity} for listing, quantity in lines
            ],
            "expectedTotalCents": sum(
                listing["priceCents"] * quantity for listing, quantity in lines
            ),
        },
    )
    SandboxClient(get_config().payment_api_url).pay(checkout["payment"]["clientSecret"])
    return buyer.post(f"/orders/{checkout['order']['id']}/sync-payment")
