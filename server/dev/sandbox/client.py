"""Drives the sandbox as a phone and a browser would, for tests, the seed and benchmarks."""

from datetime import UTC, datetime
from typing import Any

import requests

from dev.sandbox.cards import SUCCESSFUL_CARD
from dev.sandbox.keys import PUBLISHABLE_KEY

TIMEOUT_SECONDS = 30


class SandboxClient:
    def __init__(self, url: str) -> None:
        self.url = url
        self._session = requests.Session()

    def confirm_payment(self, client_secret: str, card: str = SUCCESSFUL_CARD) -> requests.Response:
        intent_id = client_secret.partition("_secret_")[0]
        return self._send(
            "POST",
            f"{self.url}/v1/payment_intents/{intent_id}/confirm",
            headers={"Authorization": f"Bearer {PUBLISHABLE_KEY}"},
            data={
                "client_secret": client_secret,
                "return_url": "lastloaf://payment-return",
                "payment_method_data[type]": "card",
                "payment_method_data[card][number]": card,
                "payment_method_data[card][exp_month]": 12,
                "payment_method_data[card][exp_year]": datetime.now(UTC).year + 2,
                "payment_method_data[card][cvc]": "123",
            },
        )

    def pay(self, client_secret: str, card: str = SUCCESSFUL_CARD) -> dict[str, Any]:
        """Confirm an intent and return it, also when it was declined or already finished."""
        response = self.confirm_payment(client_secret, card)
        body = response.json()
        if "payment_intent" in body.get("error", {}):
            return body["error"]["payment_intent"]
        response.raise_for_status()
        return body

    def complete_authentication(self, intent: dict[str, Any], *, is_approved: bool = True) -> None:
        page_url = intent["next_action"]["redirect_to_url"]["url"]
        form = {"result": "approve" if is_approved else "fail"}
        self._send("POST", page_url, data=form).raise_for_status()

    def complete_onboarding(self, onboarding_url: str) -> str:
        """Submit the onboarding form and return the URL that it redirects to."""
        return self._send("POST", onboarding_url).headers["Location"]

    def set_faults(self, **faults: Any) -> None:
        """Replace the fault switches with the given fields of `dev.sandbox.faults.Faults`."""
        self._send("PUT", f"{self.url}/sandbox/faults", json=faults).raise_for_status()

    def settle_refunds(self) -> None:
        self._send("POST", f"{self.url}/sandbox/settle-refunds").raise_for_status()

    def _send(self, method: str, url: str, **options: Any) -> requests.Response:
        return self._session.request(
            method, url, timeout=TIMEOUT_SECONDS, allow_redirects=False, **options
        )
