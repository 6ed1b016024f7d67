from typing import Any
from uuid import uuid4

from dev.sandbox.cards import READY_ACCOUNT_ID
from lastloaf.gateways.payment import PaymentGateway, PaymentIntent, ProcessorRefund


def create_intent(gateway: PaymentGateway, **arguments: Any) -> PaymentIntent:
    defaults = {
        "order_id": uuid4(),
        "amount_cents": 1000,
        "fee_cents": 100,
        "currency": "USD",
        "payout_account_id": READY_ACCOUNT_ID,
        "store_country_code": "US",
    }
    return gateway.create_payment_intent(**defaults | arguments)


def create_processor_refund(
    gateway: PaymentGateway, intent: PaymentIntent, **arguments: Any
) -> ProcessorRefund:
    defaults = {"refund_id": uuid4(), "amount_cents": 300, "currency": intent.currency}
    return gateway.create_refund(payment_intent_id=intent.id, **defaults | arguments)
