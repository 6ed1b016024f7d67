"""Checks of the database against the card processor.

The service may be running. Rows that must exist at the processor are therefore read before its
lists, and rows that its objects must have are read after them.
"""

from collections import Counter
from collections.abc import Iterator
from datetime import datetime
from itertools import islice
from typing import TypeVar

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from lastloaf.database import db
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import PaymentIntent, PaymentStatus, ProcessorRefund, RefundStatus
from lastloaf.orders.models import Order
from lastloaf.payments.models import Refund

BATCH_SIZE = 500

ItemT = TypeVar("ItemT")


def audit_payments(since: datetime | None, cutoff: datetime) -> Iterator[str]:
    """Audit what was created from `since`. A change after `cutoff` may still be in progress."""
    refunded_cents: Counter[str | None] = Counter()
    yield from audit_refunds(since, refunded_cents)
    yield from audit_charges(since, cutoff, refunded_cents)


def audit_refunds(since: datetime | None, refunded_cents: Counter[str | None]) -> Iterator[str]:
    """Compare refunds, and add the processor's amounts to `refunded_cents` by intent id."""
    statement = select(Refund.processor_refund_id).where(Refund.processor_refund_id.is_not(None))
    if since:
        statement = statement.where(Refund.created_at >= since)
    unseen_ids = set(db.session.scalars(statement))

    for batch in split_into_batches(get_gateways().payment.list_refunds(created_since=since)):
        row_ids = [processor_refund.refund_id for processor_refund in batch]
        rows = db.session.scalars(select(Refund).where(Refund.id.in_(row_ids)))
        rows_by_id = {row.id: row for row in rows}
        for processor_refund in batch:
            unseen_ids.discard(processor_refund.id)
            if processor_refund.status is not RefundStatus.FAILED:
                refunded_cents[processor_refund.payment_intent_id] += processor_refund.amount_cents
            row_id = processor_refund.refund_id
            yield from check_refund(processor_refund, rows_by_id.get(row_id) if row_id else None)

    for processor_refund_id in unseen_ids:
        yield f"refund {processor_refund_id} is recorded as sent, but the processor lacks it"


def check_refund(processor_refund: ProcessorRefund, row: Refund | None) -> Iterator[str]:
    name = f"refund {processor_refund.id}"
    has_failed = processor_refund.status is RefundStatus.FAILED
    if row is None or row.processor_refund_id not in (None, processor_refund.id):
        if not has_failed:
            yield f"{name} of {processor_refund.payment_intent_id} has no refund row"
    elif row.amount_cents != processor_refund.amount_cents:
        yield f"{name} has amount {processor_refund.amount_cents}, not {row.amount_cents}"
    elif row.status is (RefundStatus.SUCCEEDED if has_failed else RefundStatus.FAILED):
        yield f"{name} is {processor_refund.status}, but is recorded as {row.status}"


def audit_charges(
    since: datetime | None, cutoff: datetime, refunded_cents: Counter[str | None]
) -> Iterator[str]:
    statement = select(Order.payment_intent_id).where(Order.charged_at.is_not(None))
    if since:
        statement = statement.where(Order.created_at >= since)
    unseen_ids = set(db.session.scalars(statement))

    intents = get_gateways().payment.list_payment_intents(created_since=since)
    charges = (intent for intent in intents if intent.status is PaymentStatus.SUCCEEDED)
    for batch in split_into_batches(charges):
        orders = db.session.scalars(
            select(Order)
            .where(Order.payment_intent_id.in_([charge.id for charge in batch]))
            .options(selectinload(Order.items), selectinload(Order.refunds))
        )
        orders_by_intent_id = {order.payment_intent_id: order for order in orders}
        for charge in batch:
            unseen_ids.discard(charge.id)
            order = orders_by_intent_id.get(charge.id)
            yield from check_charge(charge, order, refunded_cents[charge.id], cutoff)

    for payment_intent_id in unseen_ids:
        yield f"intent {payment_intent_id} is recorded as charged, but has not succeeded"


def check_charge(
    charge: PaymentIntent, order: Order | None, processor_refunded_cents: int, cutoff: datetime
) -> Iterator[str]:
    if order is None:
        yield f"charge {charge.id} (metadata order_id {charge.order_id}) belongs to no order"
        return
    name = f"charge {charge.id} of order {order.id}"
    if (charge.amount_cents, charge.currency) != (order.total_cents, order.currency):
        yield (
            f"{name} is {charge.amount_cents} {charge.currency}, "
            f"not {order.total_cents} {order.currency}"
        )
    refunded_cents = max(order.refunded_cents, processor_refunded_cents)
    if refunded_cents > charge.amount_cents:
        yield f"{name} has refunds of {refunded_cents}, above its amount {charge.amount_cents}"

    if order.charged_at is None:
        if order.updated_at <= cutoff:
            yield f"{name} is not recorded; the order is {order.status}"
    elif order.owed_cents > 0:
        yield f"{name}, which is {order.status}, has {order.owed_cents} left to refund"


def split_into_batches(items: Iterator[ItemT]) -> Iterator[list[ItemT]]:
    while batch := list(islice(items, BATCH_SIZE)):
        yield batch
