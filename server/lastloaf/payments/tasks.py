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
    Refund.enqueue_due_rows(send_refund)


@shared_task
def send_intent_cancellation(cancellation_id: str) -> None:
    deliver_intent_cancellation(UUID(cancellation_id))


@shared_task
def resend_intent_cancellations() -> None:
    IntentCancellation.enqueue_due_rows(send_intent_cancellation)
