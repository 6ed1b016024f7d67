from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.gateways.payment import RefundStatus
from lastloaf.retries import Deliverable, build_due_index


class RefundActor(StrEnum):
    BUYER = "buyer"
    OPERATOR = "operator"
    SUPPORT = "support"
    SYSTEM = "system"


class Refund(Deliverable):
    """Money owed to a buyer. At `next_attempt_at` it is sent or, once sent, retrieved again."""

    __tablename__ = "refunds"
    __table_args__ = (
        CheckConstraint("amount_cents > 0", name="amount_cents"),
        build_due_index(),
        Index(
            "ix_refunds_unescalated",
            "created_at",
            postgresql_where=text("status = 'failed' AND escalated_at IS NULL"),
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    payment_intent_id: Mapped[str]
    amount_cents: Mapped[int]
    currency: Mapped[str]
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    actor: Mapped[RefundActor]
    reason: Mapped[str | None]
    processor_refund_id: Mapped[str | None]
    # When a support thread was opened for the failed refund.
    escalated_at: Mapped[datetime | None]


class IntentCancellation(Deliverable):
    """A payment intent that must be canceled. The row is deleted once it cannot be confirmed."""

    __tablename__ = "payment_intent_cancellations"
    __table_args__ = (Index(None, "next_attempt_at"),)

    payment_intent_id: Mapped[str]
