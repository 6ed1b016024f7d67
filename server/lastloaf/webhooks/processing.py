"""Events arrive late, unordered and repeated, so each one only triggers a retrieval."""

from collections.abc import Callable, Mapping

from lastloaf.errors import UnauthorizedError
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import InvalidWebhookError, WebhookSubject
from lastloaf.orders.payment_sync import sync_payment_intent
from lastloaf.payments.payouts import sync_payout_account
from lastloaf.payments.refund_delivery import sync_refund

SYNC_FUNCTIONS: dict[WebhookSubject, Callable[[str], object]] = {
    WebhookSubject.PAYMENT_INTENT: sync_payment_intent,
    WebhookSubject.REFUND: sync_refund,
    WebhookSubject.PAYOUT_ACCOUNT: sync_payout_account,
}


def process_webhook(body: bytes, headers: Mapping[str, str]) -> None:
    """Apply the event before answering: after an error response, the processor sends it again."""
    try:
        event = get_gateways().payment.parse_webhook(body, headers)
    except InvalidWebhookError as error:
        raise UnauthorizedError(str(error), code="invalidWebhook") from error
    if event:
        SYNC_FUNCTIONS[event.subject](event.object_id)
