"""What happens to an order after checkout, driven through the HTTP API."""

from collections.abc import Callable
from http import HTTPStatus
from typing import Any
from uuid import UUID, uuid4

import requests

from dev.fault_run.client import RetryingClient
from dev.fault_run.dataset import PRICE_CENTS, PurchasePlan
from dev.sandbox.cards import DECLINED_CARD, SUCCESSFUL_CARD


class Purchase:
    """One order. A 409 is an accepted answer: a repeated request may already have taken effect."""

    def __init__(self, client: RetryingClient, plan: PurchasePlan) -> None:
        self.client = client
        self.plan = plan
        self.order: dict[str, Any] = {}
        self.client_secret = ""
        # Every status that a successful response reported, which must survive any crash.
        self.acknowledged_statuses: set[str] = set()

    def check_out(self) -> None:
        response = self._post_cart(self.plan.cart)
        if response.status_code == HTTPStatus.CONFLICT:
            response = self._post_cart(self.plan.fallback_cart)
        response.raise_for_status()
        self.order = response.json()["order"]
        self.client_secret = response.json()["payment"]["clientSecret"]

    def charge_card(self, card: str = SUCCESSFUL_CARD) -> None:
        self.client.confirm_payment(self.client_secret, card)

    def pay(self, card: str = SUCCESSFUL_CARD) -> None:
        self.charge_card(card)
        self.post_action("sync-payment", self.plan.buyer_headers)

    def post_action(self, action: str, headers: dict[str, str], **body: Any) -> None:
        self._post_change(f"/orders/{self.order['id']}/{action}", headers, **body)

    def verify_pickup(self) -> None:
        path = f"/stores/{self.order['store']['id']}/verify-pickup"
        if code := self.order["pickupCode"]:
            self._post_change(path, self.plan.operator_headers, code=code)

    def _post_cart(self, cart: dict[UUID, int]) -> requests.Response:
        return self.client.post(
            "/orders",
            self.plan.buyer_headers | {"Idempotency-Key": str(uuid4())},
            items=[
                {"listingId": str(listing_id), "quantity": quantity}
                for listing_id, quantity in cart.items()
            ],
            expectedTotalCents=PRICE_CENTS * sum(cart.values()),
        )

    def _post_change(self, path: str, headers: dict[str, str], **body: Any) -> None:
        response = self.client.post(path, headers, **body)
        # A sold-out order was never paid, so the operator's routes report it as absent.
        if response.status_code not in (HTTPStatus.CONFLICT, HTTPStatus.NOT_FOUND):
            response.raise_for_status()
            self.order |= response.json()
            self.acknowledged_statuses.add(self.order["status"])


def collect_order(purchase: Purchase) -> None:
    purchase.pay()
    purchase.post_action("confirm", purchase.plan.operator_headers)
    purchase.post_action("mark-ready", purchase.plan.operator_headers)
    purchase.verify_pickup()


def cancel_paid_order(purchase: Purchase) -> None:
    purchase.pay()
    purchase.post_action("cancel", purchase.plan.buyer_headers)


def cancel_before_sync(purchase: Purchase) -> None:
    purchase.charge_card()
    purchase.post_action("cancel", purchase.plan.buyer_headers)


def reject_order(purchase: Purchase) -> None:
    purchase.pay()
    purchase.post_action("reject", purchase.plan.operator_headers, reason="Closed early")


def refund_by_support(purchase: Purchase) -> None:
    purchase.pay()
    purchase.post_action("refund", purchase.plan.agent_headers, reason="Complaint")


def report_missing_item(purchase: Purchase) -> None:
    purchase.pay()
    line = {"itemId": purchase.order["items"][0]["id"], "quantity": 1, "refundedQuantity": 0}
    purchase.post_action("missing-items", purchase.plan.operator_headers, items=[line])


def pay_with_declined_card(purchase: Purchase) -> None:
    purchase.pay(DECLINED_CARD)


def abandon_checkout(purchase: Purchase) -> None:
    """Leave the order to the payment timeout."""


Scenario = Callable[[Purchase], None]

SCENARIO_WEIGHTS: dict[Scenario, int] = {
    collect_order: 30,
    cancel_paid_order: 10,
    cancel_before_sync: 10,
    reject_order: 10,
    refund_by_support: 10,
    report_missing_item: 10,
    # The app never syncs, so only a webhook or the payment timeout finds the charge.
    Purchase.charge_card: 10,
    pay_with_declined_card: 5,
    abandon_checkout: 5,
}
