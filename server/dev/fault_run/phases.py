"""The two phases of a run: orders under faults, then recovery."""

import time
from collections.abc import Mapping, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import closing

import click
from sqlalchemy import func, select, update

from dev.fault_run.client import RetryingClient
from dev.fault_run.faults import Fault
from dev.fault_run.scenarios import Purchase, Scenario
from lastloaf.database import db, get_current_time
from lastloaf.orders.deadlines import MAX_PAYMENT_DURATION
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.reports.audit import audit_outbox

CONCURRENT_BUYER_COUNT = 25
FAULT_DURATION_SECONDS = 8
RECOVERY_POLL_INTERVAL_SECONDS = 5


def run_purchase(purchase: Purchase, scenario: Scenario) -> None:
    purchase.check_out()
    scenario(purchase)


def wait_for_results(futures: Sequence[Future[None]]) -> None:
    for future in futures:
        future.result()


def place_orders(
    client: RetryingClient, work: Sequence[tuple[Purchase, Scenario]], faults: Mapping[str, Fault]
) -> None:
    """Give each fault an equal batch of `work`, and inject it while that batch is in flight."""
    with ThreadPoolExecutor(CONCURRENT_BUYER_COUNT) as executor, closing(client):
        futures = []
        for index, (name, fault) in enumerate(faults.items()):
            batch = work[len(work) * index // len(faults) : len(work) * (index + 1) // len(faults)]
            batch_futures = [executor.submit(run_purchase, *arguments) for arguments in batch]
            futures += batch_futures
            wait_for_results(batch_futures[: len(batch) // 10])
            pending_count = sum(not future.done() for future in futures)
            click.echo(f"Fault: {name} ({pending_count} orders in flight or queued)")
            with fault():
                time.sleep(FAULT_DURATION_SECONDS)
        wait_for_results(futures)


def wait_for_recovery(deadline: float) -> None:
    """Wait until the server has finished its pending work, or until `deadline`."""
    # Only the 15-minute payment timeout is shortened. Leases and retries run in real time.
    is_unpaid = Order.status == OrderStatus.PENDING_PAYMENT
    db.session.execute(
        update(Order).where(is_unpaid).values(created_at=Order.created_at - MAX_PAYMENT_DURATION)
    )
    db.session.commit()
    while time.monotonic() < deadline:
        unpaid_count = db.session.scalar(select(func.count()).where(is_unpaid))
        outbox_count = len(list(audit_outbox(get_current_time())))
        db.session.commit()
        if unpaid_count == outbox_count == 0:
            return
        click.echo(f"Recovering: {unpaid_count} unpaid orders, {outbox_count} outbox rows")
        time.sleep(RECOVERY_POLL_INTERVAL_SECONDS)
