from datetime import timedelta
from itertools import chain

import click

from lastloaf.api.openapi import Blueprint
from lastloaf.database import get_current_time
from lastloaf.gateways.payment import PaymentGatewayError
from lastloaf.reports.audit import audit_deadlines, audit_outbox, audit_stock
from lastloaf.reports.payment_audit import audit_payments

blueprint = Blueprint("report_commands", __name__, cli_group=None)


class IncompleteAuditError(click.ClickException):
    exit_code = 2


@blueprint.cli.command("audit-orders")
@click.option(
    "--days",
    type=click.IntRange(1, 36_500),
    help="Compare only the charges and refunds of this many recent days. [default: all]",
)
@click.option(
    "--grace-minutes",
    type=click.IntRange(0, 525_600),
    default=10,
    show_default=True,
    help="How long work may be due before it is reported as overdue.",
)
def audit_orders(days: int | None, grace_minutes: int) -> None:
    """Check orders, refunds, stock and outboxes against each other and the card processor.

    Changes nothing. Exits with 1 if there are findings, and 2 if the processor cannot be read.
    """
    now = get_current_time()
    since = now - timedelta(days=days) if days else None
    cutoff = now - timedelta(minutes=grace_minutes)
    findings = chain(
        audit_stock(), audit_deadlines(cutoff), audit_outbox(cutoff), audit_payments(since, cutoff)
    )

    finding_count = 0
    try:
        for finding in findings:
            finding_count += 1
            click.echo(finding)
    except PaymentGatewayError as error:
        raise IncompleteAuditError(f"the audit is incomplete: {error}") from error
    click.echo(f"Findings: {finding_count}")
    if finding_count:
        raise SystemExit(1)
