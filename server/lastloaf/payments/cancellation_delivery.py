import logging
from uuid import UUID

from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import PaymentGatewayError, PaymentStatus
from lastloaf.payments.models import IntentCancellation
from lastloaf.payments.signals import payment_intent_succeeded

logger = logging.getLogger(__name__)


def deliver_intent_cancellation(cancellation_id: UUID) -> None:
    cancellation = IntentCancellation.acquire_lease(cancellation_id)
    if cancellation is None:
        return
    try:
        intent = get_gateways().payment.cancel_payment_intent(cancellation.payment_intent_id)
        if intent.status is PaymentStatus.SUCCEEDED:
            payment_intent_succeeded.send(intent.id)
    except PaymentGatewayError as error:
        logger.warning("will retry intent cancellation %s: %s", cancellation_id, error)
        cancellation.schedule_retry()
        return
    cancellation.delete_row()
