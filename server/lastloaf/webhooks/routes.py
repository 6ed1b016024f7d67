from flask import request

from lastloaf.api.openapi import Blueprint
from lastloaf.webhooks.processing import process_webhook

blueprint = Blueprint("webhooks", __name__, url_prefix="/webhooks")


@blueprint.post("/payments")
@blueprint.doc(security=[])
@blueprint.response(204)
def receive_payment_event() -> None:
    """Receive the card processor's signed events about payment intents and refunds."""
    process_webhook(request.get_data(), dict(request.headers))


@blueprint.post("/payout-accounts")
@blueprint.doc(security=[])
@blueprint.response(204)
def receive_payout_account_event() -> None:
    """Receive the card processor's signed events about stores' payout accounts."""
    process_webhook(request.get_data(), dict(request.headers))
