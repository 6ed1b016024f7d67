"""Refunds."""

import time

from flask import Blueprint

from dev.sandbox.amounts import check_amount_multiple
from dev.sandbox.endpoints import api_endpoint
from dev.sandbox.errors import ProcessorError
from dev.sandbox.parameters import (
    build_list_response,
    get_integer,
    get_metadata,
    read_parameters,
    require_values,
)
from dev.sandbox.storage import Document, build_document, get_storage
from dev.sandbox.webhooks import queue_event

SETTLEMENT_DELAY_SECONDS = 5
FIXED_REFUND_PARAMETERS = {"reverse_transfer": "true", "refund_application_fee": "true"}

blueprint = Blueprint("refunds", __name__, url_prefix="/v1/refunds")


def get_refundable_amount(intent: Document) -> int:
    refunds = get_storage().list_newest_first("refund", payment_intent_id=intent["id"])
    return intent["amount"] - sum(
        refund["amount"] for refund in refunds if refund["status"] != "failed"
    )


def settle_refunds(until: float) -> None:
    """Give each refund that is due by `until` the final status of its test card."""
    storage = get_storage()
    with storage.begin_transaction():
        for refund in storage.list_due("refund", until):
            refund["status"] = refund["internal"]["final_status"]
            storage.save(refund)
            is_failed = refund["status"] == "failed"
            queue_event("refund.failed" if is_failed else "refund.updated", refund)


@blueprint.post("")
@api_endpoint()
def create_refund() -> Document:
    parameters = read_parameters(
        required=["payment_intent", *FIXED_REFUND_PARAMETERS], optional=["amount", "metadata"]
    )
    require_values(parameters, FIXED_REFUND_PARAMETERS)
    intent = get_storage().get("payment_intent", parameters["payment_intent"])
    if intent["status"] != "succeeded":
        raise ProcessorError("This PaymentIntent has no successful charge to refund.")
    refundable_amount = get_refundable_amount(intent)
    if refundable_amount == 0:
        raise ProcessorError("The charge is already refunded.", code="charge_already_refunded")
    amount = get_integer(parameters, "amount", refundable_amount)
    if not 0 < amount <= refundable_amount:
        raise ProcessorError(f"amount must be from 1 to {refundable_amount}.", param="amount")
    check_amount_multiple(amount, intent["currency"])

    card = intent["internal"]["card"]
    refund = build_document(
        "refund",
        "re",
        payment_intent=intent["id"],
        amount=amount,
        currency=intent["currency"],
        status=card["initial_refund_status"],
        metadata=get_metadata(parameters),
        internal={"final_status": card["final_refund_status"]},
    )
    is_settled = card["initial_refund_status"] == card["final_refund_status"]
    get_storage().save(
        refund, due_at=None if is_settled else time.time() + SETTLEMENT_DELAY_SECONDS
    )
    queue_event("refund.created", refund)
    return refund


@blueprint.get("")
@api_endpoint()
def list_refunds() -> Document:
    return build_list_response("refund", filter_names=["payment_intent"])


@blueprint.get("/<refund_id>")
@api_endpoint()
def retrieve_refund(refund_id: str) -> Document:
    read_parameters()
    return get_storage().get("refund", refund_id)
