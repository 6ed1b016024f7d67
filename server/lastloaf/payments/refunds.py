from uuid import UUID

from lastloaf.background import enqueue_after_commit
from lastloaf.database import db
from lastloaf.payments.models import Refund, RefundActor
from lastloaf.payments.tasks import send_refund


def add_refund(
    *,
    order_id: UUID,
    payment_intent_id: str,
    amount_cents: int,
    currency: str,
    actor: RefundActor,
    reason: str | None = None,
) -> Refund:
    """Add a refund to the caller's transaction. It is sent after that transaction commits."""
    refund = Refund(
        order_id=order_id,
        payment_intent_id=payment_intent_id,
        amount_cents=amount_cents,
        currency=currency,
        actor=actor,
        reason=reason,
    )
    db.session.add(refund)
    db.session.flush()
    enqueue_after_commit(send_refund, str(refund.id))
    return refund
