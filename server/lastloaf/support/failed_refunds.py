"""A refund that fails is money still owed, so it opens a thread in the agents' inbox."""

from uuid import UUID

from sqlalchemy import select, text, update

from lastloaf.accounts.locks import lock_users
from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.orders.models import Order
from lastloaf.payments.models import Refund
from lastloaf.support.models import AuthorRole, SupportThread, ThreadStatus
from lastloaf.support.threads import add_message, upsert_thread

REFUND_FAILED_BODY = "refundFailed"
ESCALATION_BATCH_SIZE = 200
# A prepared statement cannot use the partial index when the status is a bind parameter.
IS_UNESCALATED = text("refunds.status = 'failed' AND refunds.escalated_at IS NULL")


def escalate_failed_refunds() -> None:
    rows = db.session.execute(
        select(Refund.id, Order.id, Order.buyer_id)
        .join(Order, Order.id == Refund.order_id)
        .where(IS_UNESCALATED)
        .order_by(Refund.created_at)
        .limit(ESCALATION_BATCH_SIZE)
    ).all()
    for refund_id, order_id, buyer_id in rows:
        escalate_refund(refund_id, order_id, buyer_id)


def escalate_refund(refund_id: UUID, order_id: UUID, buyer_id: UUID | None) -> None:
    user_id = buyer_id if lock_users(buyer_id) else None
    escalated_id = db.session.scalar(
        update(Refund)
        .where(Refund.id == refund_id, IS_UNESCALATED)
        .values(escalated_at=get_current_time())
        .returning(Refund.id)
    )
    if escalated_id:
        add_message(upsert_thread(user_id, order_id), AuthorRole.SYSTEM, None, REFUND_FAILED_BODY)
    db.session.commit()


def reset_escalations(user: User) -> None:
    """Escalate again the refunds whose unresolved thread is about to be deleted with `user`.

    Call it once the orders that `user` bought are anonymised. The caller commits.
    """
    unresolved_order_ids = (
        select(Order.id)
        .join(SupportThread, SupportThread.order_id == Order.id)
        .where(SupportThread.user_id == user.id, SupportThread.status != ThreadStatus.CLOSED)
        .where(Order.buyer_id.is_(None))
    )
    db.session.execute(
        update(Refund).where(Refund.order_id.in_(unresolved_order_ids)).values(escalated_at=None)
    )
