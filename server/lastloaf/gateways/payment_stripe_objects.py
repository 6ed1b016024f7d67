"""Conversions between Stripe's objects and the gateway's types."""

from uuid import UUID

from lastloaf.gateways.payment import PaymentIntent, PaymentStatus, ProcessorRefund, RefundStatus
from lastloaf.gateways.payment_stripe_http import JsonObject

# These have no minor unit, but the API takes them with two decimals that must be zero.
AMOUNT_FACTORS = {"ISK": 100, "UGX": 100}

REFUND_STATUSES = {
    "succeeded": RefundStatus.SUCCEEDED,
    "failed": RefundStatus.FAILED,
    "canceled": RefundStatus.FAILED,
}


def encode_amount(amount_cents: int, currency: str) -> int:
    return amount_cents * AMOUNT_FACTORS.get(currency, 1)


def decode_amount(stripe_object: JsonObject) -> int:
    return int(stripe_object["amount"]) // AMOUNT_FACTORS.get(stripe_object["currency"].upper(), 1)


def parse_metadata_id(stripe_object: JsonObject, key: str) -> UUID | None:
    try:
        return UUID((stripe_object.get("metadata") or {}).get(key, ""))
    except ValueError:
        return None


def parse_payment_status(intent: JsonObject) -> PaymentStatus:
    match intent["status"]:
        case "succeeded":
            return PaymentStatus.SUCCEEDED
        case "canceled":
            return PaymentStatus.CANCELED
        case "requires_payment_method" if intent.get("last_payment_error"):
            return PaymentStatus.DECLINED
        case _:
            return PaymentStatus.PENDING


def parse_payment_intent(intent: JsonObject) -> PaymentIntent:
    return PaymentIntent(
        id=intent["id"],
        status=parse_payment_status(intent),
        amount_cents=decode_amount(intent),
        currency=intent["currency"].upper(),
        order_id=parse_metadata_id(intent, "order_id"),
        client_secret=intent["client_secret"],
    )


def parse_refund(refund: JsonObject) -> ProcessorRefund:
    return ProcessorRefund(
        id=refund["id"],
        payment_intent_id=refund["payment_intent"],
        status=REFUND_STATUSES.get(refund["status"], RefundStatus.PENDING),
        amount_cents=decode_amount(refund),
        refund_id=parse_metadata_id(refund, "refund_id"),
    )


def is_account_ready(account: JsonObject) -> bool:
    balance = account
    for key in ("configuration", "recipient", "capabilities", "stripe_balance"):
        balance = balance.get(key) or {}
    return all(
        (balance.get(capability) or {}).get("status") == "active"
        for capability in ("stripe_transfers", "payouts")
    )
