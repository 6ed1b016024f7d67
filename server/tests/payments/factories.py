from lastloaf.database import db
from lastloaf.orders.models import Order
from lastloaf.payments.models import Refund, RefundActor
from lastloaf.payments.outbox import add_refund


def add_order_refund(order: Order, amount_cents: int = 100) -> Refund:
    return add_refund(
        order_id=order.id,
        payment_intent_id=order.payment_intent_id,
        amount_cents=amount_cents,
        currency=order.currency,
        actor=RefundActor.SUPPORT,
    )


def create_refund(order: Order, amount_cents: int = 100) -> Refund:
    refund = add_order_refund(order, amount_cents)
    db.session.commit()
    db.session.refresh(refund)
    return refund
