"""Payment intents."""

import secrets
from dataclasses import asdict
from datetime import UTC, datetime

from flask import Blueprint, url_for

from dev.sandbox.accounts import get_account
from dev.sandbox.amounts import check_charge_amount
from dev.sandbox.cards import CARD_BEHAVIORS, UNKNOWN_CARD_BEHAVIOR
from dev.sandbox.endpoints import api_endpoint, has_publishable_key
from dev.sandbox.errors import ProcessorError
from dev.sandbox.parameters import (
    Parameters,
    build_list_response,
    get_integer,
    get_metadata,
    read_parameters,
    require_values,
)
from dev.sandbox.storage import Document, build_document, get_storage, serialize_document
from dev.sandbox.webhooks import queue_event

CARD_PARAMETERS = {
    name: f"payment_method_data[card][{name}]"
    for name in ("number", "exp_month", "exp_year", "cvc")
}

blueprint = Blueprint("intents", __name__, url_prefix="/v1/payment_intents")


def get_authorized_intent(intent_id: str, parameters: Parameters) -> Document:
    intent = get_storage().get("payment_intent", intent_id)
    if has_publishable_key() and parameters.get("client_secret") != intent["client_secret"]:
        raise ProcessorError("client_secret does not match the intent.", param="client_secret")
    return intent


def check_intent_is_open(intent: Document) -> None:
    if intent["status"] in ("succeeded", "canceled"):
        raise ProcessorError(
            f"This PaymentIntent has a status of {intent['status']}.",
            code="payment_intent_unexpected_state",
            payment_intent=serialize_document(intent),
        )


def check_card_fields(parameters: Parameters) -> None:
    today = datetime.now(UTC)
    month = get_integer(parameters, CARD_PARAMETERS["exp_month"])
    year = get_integer(parameters, CARD_PARAMETERS["exp_year"])
    year += 2000 if year < 100 else 0
    cvc = parameters[CARD_PARAMETERS["cvc"]]
    validity_by_error_code = {
        "invalid_number": parameters[CARD_PARAMETERS["number"]].isdecimal(),
        "invalid_expiry_year": year >= today.year,
        "invalid_expiry_month": 1 <= month <= 12 and (year, month) >= (today.year, today.month),
        "invalid_cvc": cvc.isdecimal() and len(cvc) in (3, 4),
    }
    for code, is_valid in validity_by_error_code.items():
        if not is_valid:
            raise ProcessorError(
                "The card details are invalid.", status_code=402, error_type="card_error", code=code
            )


def finish_payment(intent: Document, error_code: str | None, decline_code: str | None) -> None:
    """Make the intent succeed, or fail with `error_code`, after which it stays confirmable."""
    if error_code:
        error = {"type": "card_error", "code": error_code, "decline_code": decline_code}
        intent.update(status="requires_payment_method", last_payment_error=error, next_action=None)
    else:
        intent.update(status="succeeded", last_payment_error=None, next_action=None)
    get_storage().save(intent)
    event_type = "payment_intent.payment_failed" if error_code else "payment_intent.succeeded"
    queue_event(event_type, intent)


@blueprint.post("")
@api_endpoint()
def create_intent() -> Document:
    parameters = read_parameters(
        required=[
            "amount",
            "currency",
            "allowed_payment_method_types[0]",
            "transfer_data[destination]",
        ],
        optional=["application_fee_amount", "on_behalf_of", "metadata"],
    )
    require_values(parameters, {"allowed_payment_method_types[0]": "card"})
    amount = get_integer(parameters, "amount")
    check_charge_amount(amount, parameters["currency"])
    account = get_account(parameters["transfer_data[destination]"])
    if not account["internal"]["is_ready"]:
        raise ProcessorError(
            "The destination account cannot receive transfers.",
            code="insufficient_capabilities_for_transfer",
        )
    intent = build_document(
        "payment_intent",
        "pi",
        amount=amount,
        currency=parameters["currency"],
        status="requires_payment_method",
        application_fee_amount=get_integer(parameters, "application_fee_amount") or None,
        transfer_data={"destination": account["id"]},
        on_behalf_of=parameters.get("on_behalf_of"),
        metadata=get_metadata(parameters),
        last_payment_error=None,
        next_action=None,
    )
    intent["client_secret"] = f"{intent['id']}_secret_{secrets.token_hex(12)}"
    get_storage().save(intent)
    return intent


@blueprint.get("")
@api_endpoint()
def list_intents() -> Document:
    return build_list_response("payment_intent")


@blueprint.get("/<intent_id>")
@api_endpoint(accepts_publishable_key=True)
def retrieve_intent(intent_id: str) -> Document:
    return get_authorized_intent(intent_id, read_parameters(optional=["client_secret"]))


@blueprint.post("/<intent_id>/cancel")
@api_endpoint()
def cancel_intent(intent_id: str) -> Document:
    intent = get_authorized_intent(intent_id, read_parameters())
    check_intent_is_open(intent)
    intent.update(status="canceled", next_action=None)
    get_storage().save(intent)
    queue_event("payment_intent.canceled", intent)
    return intent


@blueprint.post("/<intent_id>/confirm")
@api_endpoint(accepts_publishable_key=True)
def confirm_intent(intent_id: str) -> Document:
    parameters = read_parameters(
        required=["client_secret", "payment_method_data[type]", *CARD_PARAMETERS.values()],
        optional=["return_url"],
    )
    require_values(parameters, {"payment_method_data[type]": "card"})
    intent = get_authorized_intent(intent_id, parameters)
    check_intent_is_open(intent)
    check_card_fields(parameters)
    card_number = parameters[CARD_PARAMETERS["number"]]
    behavior = CARD_BEHAVIORS.get(card_number, UNKNOWN_CARD_BEHAVIOR)
    intent["internal"] = {"card": asdict(behavior), "last_digits": card_number[-4:]}

    if behavior.requires_authentication:
        if "return_url" not in parameters:
            raise ProcessorError("3-D Secure requires return_url.", param="return_url")
        page_url = url_for("pages.show_authentication", intent_id=intent_id, _external=True)
        redirect = {"url": page_url, "return_url": parameters["return_url"]}
        next_action = {"type": "redirect_to_url", "redirect_to_url": redirect}
        intent["internal"]["return_url"] = parameters["return_url"]
        intent.update(status="requires_action", last_payment_error=None, next_action=next_action)
        get_storage().save(intent)
        return intent

    finish_payment(intent, behavior.error_code, behavior.decline_code)
    if behavior.error_code:
        raise ProcessorError(
            "The card was declined.",
            status_code=402,
            error_type="card_error",
            code=behavior.error_code,
            decline_code=behavior.decline_code,
            payment_intent=serialize_document(intent),
        )
    return intent
