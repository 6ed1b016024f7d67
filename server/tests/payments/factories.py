from dev.sandbox.cards import SUCCESSFUL_CARD
from lastloaf.database import db
from lastloaf.orders.models import Order
from lastloaf.payments.models import Refund, RefundActor
from lastloaf.payments.outbox import add_refund
from tests.orders.factories import charge_card, create_pending_order


def create_charged_order(card: str = SUCCESSFUL_CARD) -> Order:
    """Create an order that is paid at the processor, which the server does not know yet."""
    order = create_pending_order()
    charge_card(order, card)
    return order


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
