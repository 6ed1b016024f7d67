"""Count losses from what the processor and the SMTP sink received.

What they should have received is derived from the orders. The refund and notification tables are
never read, so a row that the server failed to write counts as a loss too.
"""

import re
from collections import Counter
from collections.abc import Iterator, Sequence
from email.parser import BytesParser
from email.policy import default as default_policy

from aiosmtpd.smtp import Envelope

from dev.fault_run.scenarios import Purchase
from lastloaf.database import db
from lastloaf.emails.translations import translate
from lastloaf.gateways.payment import PaymentIntent, ProcessorRefund
from lastloaf.listings.models import Listing
from lastloaf.orders.models import VOID_STATUSES, CancelReason, Order, OrderStatus

# The recipient, the order number and the subject.
Email = tuple[str, int, str]

ORDER_NUMBER_PATTERN = re.compile(r"#(\d+)")
# Timeline status -> the catalog keys of its emails to the buyer, and to the operator.
EMAIL_KEYS_BY_STATUS = {
    OrderStatus.PAID: (["receipt"], ["newOrder"]),
    OrderStatus.CONFIRMED: (["confirmed"], []),
    OrderStatus.READY: (["ready"], []),
    OrderStatus.REJECTED: (["rejected"], []),
    OrderStatus.REFUNDED: (["refunded.buyer"], ["refunded.operator"]),
}


def count_oversold_units(orders: Sequence[Order]) -> int:
    sold_quantities = Counter()
    for order in orders:
        if order.paid_at and order.status is not OrderStatus.CANCELLED:
            sold_quantities.update(order.listing_quantities)
    return sum(
        max(quantity - db.session.get_one(Listing, listing_id).quantity_total, 0)
        for listing_id, quantity in sold_quantities.items()
    )


def count_double_charges(orders: Sequence[Order], charges: Sequence[PaymentIntent]) -> int:
    """Every buyer makes one purchase, so each further charge of a buyer is a double charge."""
    buyer_ids = {order.id: order.buyer_id for order in orders}
    return len(charges) - len({buyer_ids[charge.order_id] for charge in charges})


def list_refund_shortfalls(
    orders: Sequence[Order], charges: Sequence[PaymentIntent], refunds: Sequence[ProcessorRefund]
) -> list[int]:
    """Return the cents still owed on each charge; a negative amount was refunded in excess."""
    orders_by_id = {order.id: order for order in orders}
    refunded_cents = Counter()
    for refund in refunds:
        refunded_cents[refund.payment_intent_id] += refund.amount_cents
    return [
        calculate_owed_cents(orders_by_id[charge.order_id], charge) - refunded_cents[charge.id]
        for charge in charges
    ]


def calculate_owed_cents(order: Order, charge: PaymentIntent) -> int:
    if order.status in VOID_STATUSES or order.paid_at is None:
        return charge.amount_cents
    return sum(item.refunded_quantity * item.unit_price_cents for item in order.items)


def count_lost_changes(orders: Sequence[Order], purchases: Sequence[Purchase]) -> int:
    timelines = {str(order.id): {event.status for event in order.timeline} for order in orders}
    return sum(
        len(purchase.acknowledged_statuses - timelines.get(purchase.order["id"], set()))
        for purchase in purchases
    )


def list_expected_emails(order: Order, *, is_charged: bool) -> Iterator[Email]:
    buyer_keys, operator_keys = [], []
    for event in order.timeline:
        event_buyer_keys, event_operator_keys = EMAIL_KEYS_BY_STATUS.get(event.status, ([], []))
        buyer_keys += event_buyer_keys
        operator_keys += event_operator_keys
    if any(item.refunded_quantity for item in order.items):
        buyer_keys.append("refunded.buyer")
    if order.cancel_reason is CancelReason.SOLD_OUT:
        buyer_keys.append("cancelled.buyer")
    elif order.cancel_reason and order.paid_at:
        operator_keys.append("cancelled.operator")
    elif order.cancel_reason and is_charged:
        buyer_keys.append("refunded.buyer")

    for user, keys in ((order.buyer, buyer_keys), (order.store.owner, operator_keys)):
        for key in keys:
            subject = translate("en", f"notifications.{key}.title", order_number=order.number)
            yield user.email, order.number, subject


def parse_email(envelope: Envelope) -> Email:
    message = BytesParser(policy=default_policy).parsebytes(envelope.content)
    text = message.get_body(["plain"]).get_content()
    order_number = int(ORDER_NUMBER_PATTERN.findall(text)[0])
    return envelope.rcpt_tos[0], order_number, str(message["Subject"])
