"""Add refunds and cancellations to the caller's transaction. They are sent after it commits."""

from uuid import UUID

from lastloaf.payments.models import IntentCancellation, Refund, RefundActor
from lastloaf.payments.tasks import send_intent_cancellation, send_refund


def add_refund(
    *,
    order_id: UUID,
    payment_intent_id: str,
    amount_cents: int,
    currency: str,
    actor: RefundActor,
    reason: str | None = None,
) -> Refund:
    refund = Refund(
        order_id=order_id,
        payment_intent_id=payment_intent_id,
        amount_cents=amount_cents,
        currency=currency,
        actor=actor,
        reason=reason,
    )
    refund.add_and_enqueue(send_refund)
    return refund


def add_intent_cancellation(payment_intent_id: str) -> None:
    IntentCancellation(payment_intent_id=payment_intent_id).add_and_enqueue(
        send_intent_cancellation
    )
