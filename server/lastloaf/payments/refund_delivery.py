"""Sending a refund to the processor and following its status there."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from lastloaf.database import db, get_current_time
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import (
    PaymentGatewayError,
    PaymentRequestRejectedError,
    ProcessorRefund,
    RefundStatus,
)
from lastloaf.payments.models import Refund
from lastloaf.payments.signals import refund_status_changed

logger = logging.getLogger(__name__)

# A status only advances along this list, so a stale response cannot undo a newer one.
STATUS_SEQUENCE = [RefundStatus.PENDING, RefundStatus.SUCCEEDED, RefundStatus.FAILED]
MIN_POLL_INTERVAL = timedelta(minutes=1)
MAX_PENDING_POLL_INTERVAL = timedelta(hours=1)
# How long after its creation a succeeded refund can still be returned by the card issuer.
LATE_FAILURE_PERIOD = timedelta(days=30)


def deliver_refund(refund_id: UUID) -> None:
    refund = Refund.acquire_lease(refund_id)
    if refund is None:
        return
    try:
        processor_refund = get_or_create_processor_refund(refund)
    except PaymentGatewayError as error:
        if isinstance(error, PaymentRequestRejectedError) and refund.processor_refund_id is None:
            logger.error("refund %s was rejected: %s", refund_id, error)
            record_refund_status(refund_id, RefundStatus.FAILED, processor_refund_id=None)
        else:
            logger.warning("will retry refund %s: %s", refund_id, error)
            refund.schedule_retry()
    else:
        record_refund_status(refund_id, processor_refund.status, processor_refund.id)


def sync_refund(processor_refund_id: str) -> None:
    """Copy a refund's status from the processor, ignoring refunds that were made elsewhere."""
    processor_refund = get_gateways().payment.get_refund(processor_refund_id)
    if processor_refund.refund_id:
        record_refund_status(
            processor_refund.refund_id, processor_refund.status, processor_refund.id
        )


def get_or_create_processor_refund(refund: Refund) -> ProcessorRefund:
    gateway = get_gateways().payment
    if refund.processor_refund_id:
        return gateway.get_refund(refund.processor_refund_id)
    return gateway.create_refund(
        refund_id=refund.id,
        payment_intent_id=refund.payment_intent_id,
        amount_cents=refund.amount_cents,
        currency=refund.currency,
    )


def record_refund_status(
    refund_id: UUID, status: RefundStatus, processor_refund_id: str | None
) -> None:
    refund = db.session.get(Refund, refund_id, with_for_update=True, populate_existing=True)
    if refund is None:
        return
    previous_status = refund.status
    refund.status = max(previous_status, status, key=STATUS_SEQUENCE.index)
    refund.processor_refund_id = refund.processor_refund_id or processor_refund_id
    refund.attempt_count = 0
    refund.next_attempt_at = get_next_poll_time(refund)
    db.session.commit()
    if refund.status is not previous_status:
        refund_status_changed.send(refund.order_id)


def get_next_poll_time(refund: Refund) -> datetime | None:
    """Poll at growing intervals, so that a lost webhook only delays a status change."""
    now = get_current_time()
    age = now - refund.created_at
    if refund.status is RefundStatus.PENDING:
        return now + min(max(age, MIN_POLL_INTERVAL), MAX_PENDING_POLL_INTERVAL)
    if refund.status is RefundStatus.SUCCEEDED and age < LATE_FAILURE_PERIOD:
        return min(now + max(3 * age, MIN_POLL_INTERVAL), refund.created_at + LATE_FAILURE_PERIOD)
    return None
