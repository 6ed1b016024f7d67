"""The figures of a finished fault run."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from dev.fault_run import losses
from dev.fault_run.client import RetryingClient
from dev.fault_run.scenarios import Purchase
from dev.live_stack.smtp_sink import SmtpSink
from lastloaf.database import db
from lastloaf.gateways import get_gateways
from lastloaf.gateways.payment import PaymentStatus
from lastloaf.orders.models import CancelReason
from lastloaf.orders.queries import select_orders


@dataclass(frozen=True)
class Report:
    totals: dict[str, int]
    # The run passes if each of these is 0.
    failure_counts: dict[str, int]


def build_report(purchases: Sequence[Purchase], client: RetryingClient, sink: SmtpSink) -> Report:
    db.session.expire_all()
    orders = db.session.scalars(select_orders()).all()
    gateway = get_gateways().payment
    intents = gateway.list_payment_intents()
    charges = [intent for intent in intents if intent.status is PaymentStatus.SUCCEEDED]
    refunds = list(gateway.list_refunds())
    shortfalls = losses.list_refund_shortfalls(orders, charges, refunds)

    charged_order_ids = {charge.order_id for charge in charges}
    expected_emails = Counter(
        email
        for order in orders
        for email in losses.list_expected_emails(order, is_charged=order.id in charged_order_ids)
    )
    received_emails = Counter(map(losses.parse_email, sink.envelopes))
    status_counts = client.count_status_codes()

    return Report(
        totals={
            "orders": len(orders),
            "sold out after payment": sum(
                order.cancel_reason is CancelReason.SOLD_OUT for order in orders
            ),
            "API requests": status_counts.total(),
            "repeated after a network error": status_counts[None],
            "repeated after a 503": status_counts[HTTPStatus.SERVICE_UNAVAILABLE],
            "charges at the processor": len(charges),
            "refunds at the processor": len(refunds),
            "emails expected": expected_emails.total(),
            "emails delivered twice": received_emails.total() - len(received_emails),
        },
        failure_counts={
            "oversold units": losses.count_oversold_units(orders),
            "double charges": losses.count_double_charges(orders, charges),
            "lost refunds": sum(cents > 0 for cents in shortfalls),
            "excess refunds": sum(cents < 0 for cents in shortfalls),
            "lost notifications": (expected_emails - received_emails).total(),
            "unexpected notifications": len(received_emails.keys() - expected_emails.keys()),
            "lost acknowledged changes": losses.count_lost_changes(orders, purchases),
            "500 responses": status_counts[HTTPStatus.INTERNAL_SERVER_ERROR],
        },
    )
