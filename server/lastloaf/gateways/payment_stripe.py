"""The production `PaymentGateway`, which speaks the Stripe HTTP API."""

import time
from collections.abc import Callable, Collection, Iterator, Mapping, Sequence
from contextlib import suppress
from datetime import datetime
from uuid import UUID, uuid4

from lastloaf.gateways.payment import (
    AmountTooSmallError,
    PaymentIntent,
    PaymentProcessorUnavailableError,
    PaymentRequestRejectedError,
    PaymentStatus,
    ProcessorRefund,
    WebhookEvent,
)
from lastloaf.gateways.payment_stripe_http import JsonObject, ReplayedServerError, StripeHttpClient
from lastloaf.gateways.payment_stripe_objects import (
    encode_amount,
    is_account_ready,
    parse_payment_intent,
    parse_refund,
)
from lastloaf.gateways.payment_stripe_webhooks import parse_event, verify_signature

MAX_IDEMPOTENCY_KEY_COUNT = 20


def create_once(
    key_prefix: str,
    create_object: Callable[[str], JsonObject],
) -> JsonObject:
    """Call `create_object` with the first idempotency key that does not replay a 5xx.

    The sequence of keys is fixed, so concurrent and repeated callers arrive at the same one.
    """
    for key_index in range(MAX_IDEMPOTENCY_KEY_COUNT):
        with suppress(ReplayedServerError):
            return create_object(f"{key_prefix}-{key_index}")
    raise PaymentProcessorUnavailableError(f"every idempotency key of {key_prefix} replays a 5xx")


def build_created_filter(created_since: datetime | None) -> JsonObject:
    return {"created[gte]": int(created_since.timestamp())} if created_since else {}


class StripePaymentGateway:
    def __init__(
        self,
        *,
        api_url: str,
        secret_key: str,
        webhook_secrets: Sequence[str],
        platform_countries: Collection[str],
        sleep: Callable[[float], None] = time.sleep,
    ) -> None:
        self._client = StripeHttpClient(api_url, secret_key, sleep)
        self._webhook_secrets = webhook_secrets
        self._platform_countries = platform_countries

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
        parameters = {
            "amount": encode_amount(amount_cents, currency),
            "currency": currency.lower(),
            "allowed_payment_method_types[0]": "card",
            "transfer_data[destination]": payout_account_id,
            "metadata[order_id]": str(order_id),
        }
        if fee_cents:
            parameters["application_fee_amount"] = encode_amount(fee_cents, currency)
        if store_country_code not in self._platform_countries:
            parameters["on_behalf_of"] = payout_account_id
        # An intent behind a 5xx is harmless: nobody received its client secret.
        try:
            intent = create_once(
                f"order-{order_id}",
                lambda key: self._client.post("/v1/payment_intents", parameters, key),
            )
        except PaymentRequestRejectedError as error:
            if error.code == "amount_too_small":
                raise AmountTooSmallError(str(error), error.code) from error
            raise
        return parse_payment_intent(intent)

    def get_payment_intent(self, payment_intent_id: str) -> PaymentIntent:
        return parse_payment_intent(self._client.get(f"/v1/payment_intents/{payment_intent_id}"))

    def cancel_payment_intent(self, payment_intent_id: str) -> PaymentIntent:
        path = f"/v1/payment_intents/{payment_intent_id}/cancel"
        try:
            return parse_payment_intent(self._client.post(path, {}, str(uuid4())))
        except PaymentRequestRejectedError:
            intent = self.get_payment_intent(payment_intent_id)
            if intent.status in (PaymentStatus.SUCCEEDED, PaymentStatus.CANCELED):
                return intent
            raise

    def list_payment_intents(
        self, *, created_since: datetime | None = None
    ) -> Iterator[PaymentIntent]:
        filters = build_created_filter(created_since)
        return map(parse_payment_intent, self._client.list_objects("/v1/payment_intents", filters))

    def create_refund(
        self, *, refund_id: UUID, payment_intent_id: str, amount_cents: int, currency: str
    ) -> ProcessorRefund:
        parameters = {
            "payment_intent": payment_intent_id,
            "amount": encode_amount(amount_cents, currency),
            "reverse_transfer": "true",
            "refund_application_fee": "true",
            "metadata[refund_id]": str(refund_id),
        }

        def get_or_create_refund(idempotency_key: str) -> JsonObject:
            # A key expires after 24 hours and a 5xx can hide a success, so keys are not enough.
            filters = {"payment_intent": payment_intent_id}
            for refund in self._client.list_objects("/v1/refunds", filters):
                if parse_refund(refund).refund_id == refund_id:
                    return refund
            return self._client.post("/v1/refunds", parameters, idempotency_key)

        return parse_refund(create_once(f"refund-{refund_id}", get_or_create_refund))

    def get_refund(self, processor_refund_id: str) -> ProcessorRefund:
        return parse_refund(self._client.get(f"/v1/refunds/{processor_refund_id}"))

    def list_refunds(
        self, *, payment_intent_id: str | None = None, created_since: datetime | None = None
    ) -> Iterator[ProcessorRefund]:
        filters = {"payment_intent": payment_intent_id, **build_created_filter(created_since)}
        return map(parse_refund, self._client.list_objects("/v1/refunds", filters))

    def create_payout_account(self, *, email: str, display_name: str, country_code: str) -> str:
        configuration: JsonObject = {
            "recipient": {
                "capabilities": {"stripe_balance": {"stripe_transfers": {"requested": True}}}
            }
        }
        if country_code not in self._platform_countries:
            # `on_behalf_of` makes the store the merchant, which must be able to accept cards.
            configuration["merchant"] = {"capabilities": {"card_payments": {"requested": True}}}
        parameters = {
            "contact_email": email,
            "display_name": display_name,
            "identity": {"country": country_code.lower()},
            "dashboard": "express",
            "defaults": {
                "responsibilities": {
                    "fees_collector": "application",
                    "losses_collector": "application",
                }
            },
            "configuration": configuration,
        }
        return str(self._client.post("/v2/core/accounts", parameters, str(uuid4()))["id"])

    def create_onboarding_link(
        self, payout_account_id: str, *, return_url: str, refresh_url: str
    ) -> str:
        parameters = {
            "account": payout_account_id,
            "use_case": {
                "type": "account_onboarding",
                "account_onboarding": {"refresh_url": refresh_url, "return_url": return_url},
            },
        }
        return str(self._client.post("/v2/core/account_links", parameters, str(uuid4()))["url"])

    def is_payout_account_ready(self, payout_account_id: str) -> bool:
        path = f"/v2/core/accounts/{payout_account_id}"
        return is_account_ready(self._client.get(path, {"include[0]": "configuration.recipient"}))

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> WebhookEvent | None:
        verify_signature(body, headers.get("Stripe-Signature", ""), self._webhook_secrets)
        return parse_event(body)
