from uuid import UUID

from celery import shared_task

from lastloaf.payments.cancellation_delivery import deliver_intent_cancellation
from lastloaf.payments.models import IntentCancellation, Refund
from lastloaf.payments.refund_delivery import deliver_refund


@shared_task
def send_refund(refund_id: str) -> None:
    deliver_refund(UUID(refund_id))


@shared_task
def resend_refunds() -> None:
    """Queue the refunds whose message was lost, whose request failed or whose status is due."""
    for refund_id in Refund.list_due_ids():
        send_refund.delay(str(refund_id))


@shared_task
def send_intent_cancellation(cancellation_id: str) -> None:
    deliver_intent_cancellation(UUID(cancellation_id))


@shared_task
def resend_intent_cancellations() -> None:
    for cancellation_id in IntentCancellation.list_due_ids():
        send_intent_cancellation.delay(str(cancellation_id))
