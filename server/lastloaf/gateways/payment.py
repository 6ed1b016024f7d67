"""The server's interface to the card processor.

Amounts are in the currency's minor units and currencies are uppercase ISO 4217 codes.
Every method except `parse_webhook` is a network call: never make one while holding a row lock.
"""

from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class PaymentGatewayError(Exception):
    """Base class of the errors that a `PaymentGateway` raises."""


class PaymentProcessorUnavailableError(PaymentGatewayError):
    """The outcome of the request is unknown. Repeating the same call is safe."""


class PaymentRequestRejectedError(PaymentGatewayError):
    """The processor refused the request and changed nothing."""

    def __init__(self, message: str, code: str | None = None) -> None:
        super().__init__(message)
        self.code = code


class AmountTooSmallError(PaymentRequestRejectedError):
    """The amount is below the processor's minimum, which follows exchange rates."""


class InvalidWebhookError(PaymentGatewayError):
    """A webhook request has an invalid signature, timestamp or body."""


class PaymentStatus(StrEnum):
    # Not yet confirmed, awaiting 3-D Secure, or processing.
    PENDING = "pending"
    # The last attempt failed. The intent stays confirmable until it is canceled.
    DECLINED = "declined"
    SUCCEEDED = "succeeded"
    CANCELED = "canceled"


class RefundStatus(StrEnum):
    PENDING = "pending"
    # Not final: the card issuer can still return the money, and the refund then fails.
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class WebhookSubject(StrEnum):
    PAYMENT_INTENT = "paymentIntent"
    REFUND = "refund"
    PAYOUT_ACCOUNT = "payoutAccount"


@dataclass(frozen=True)
class PaymentIntent:
    id: str
    status: PaymentStatus
    amount_cents: int
    currency: str
    # None for an intent that this server did not create.
    order_id: UUID | None
    client_secret: str = field(repr=False)


@dataclass(frozen=True)
class ProcessorRefund:
    id: str
    payment_intent_id: str | None
    status: RefundStatus
    amount_cents: int
    # The id of the `Refund` row; None for a refund that this server did not create.
    refund_id: UUID | None


@dataclass(frozen=True)
class WebhookEvent:
    """A signal that an object changed. Its current state must be retrieved."""

    subject: WebhookSubject
    object_id: str


class PaymentGateway(Protocol):
    def create_payment_intent(
        self,
        *,
        order_id: UUID,
        amount_cents: int,
        fee_cents: int,
        currency: str,
        payout_account_id: str,
        store_country_code: str,
    ) -> PaymentIntent:
        """Create the order's intent. A repeated call for `order_id` returns the same intent."""

    def get_payment_intent(self, payment_intent_id: str) -> PaymentIntent: ...

    def cancel_payment_intent(self, payment_intent_id: str) -> PaymentIntent:
        """Cancel the intent and return its state, which is SUCCEEDED if the payment came first."""

    def list_payment_intents(
        self, *, created_since: datetime | None = None
    ) -> Iterator[PaymentIntent]:
        """Yield the intents of every page, newest first."""

    def create_refund(
        self,
        *,
        refund_id: UUID,
        payment_intent_id: str,
        amount_cents: int,
        currency: str,
    ) -> ProcessorRefund:
        """Refund `amount_cents`. A repeated call for `refund_id` returns the same refund."""

    def get_refund(self, processor_refund_id: str) -> ProcessorRefund: ...

    def list_refunds(
        self, *, payment_intent_id: str | None = None, created_since: datetime | None = None
    ) -> Iterator[ProcessorRefund]:
        """Yield the refunds of every page, newest first."""

    def create_payout_account(self, *, email: str, display_name: str, country_code: str) -> str:
        """Create an account that receives a store's payouts and return its id."""

    def create_onboarding_link(
        self, payout_account_id: str, *, return_url: str, refresh_url: str
    ) -> str:
        """Return a single-use URL of the processor's onboarding form."""

    def is_payout_account_ready(self, payout_account_id: str) -> bool:
        """Return whether the account can receive both transfers and payouts."""

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent | None:
        """Verify a webhook request and return its event, or None for an irrelevant event type."""
