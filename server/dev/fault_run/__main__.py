"""Start the fault run: `python -m dev.fault_run --help`."""

import signal
import sys
import time
from pathlib import Path
from random import Random
from tempfile import mkdtemp

import click

from dev.fault_run.client import RetryingClient
from dev.fault_run.dataset import create_purchase_plans
from dev.fault_run.faults import define_faults
from dev.fault_run.phases import place_orders, wait_for_recovery
from dev.fault_run.report import build_report
from dev.fault_run.scenarios import SCENARIO_WEIGHTS, Purchase
from dev.live_stack.services import run_postgresql, run_redis
from dev.live_stack.stack import LiveStack
from lastloaf.app import create_app
from lastloaf.config import parse_database_url
from lastloaf.production import create_gateways


@click.command()
@click.option("--orders", "order_count", type=click.IntRange(100, 10_000), default=1000)
@click.option("--seed", default=1, help="Seed of the carts and scenarios.")
@click.option("--time-limit-minutes", type=click.IntRange(1, 120), default=20)
def run_faults(order_count: int, seed: int, time_limit_minutes: int) -> None:
    """Place orders during injected faults. Exit with 1 if anything was lost."""
    # Handling SIGTERM as Ctrl-C lets the context managers stop their processes.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    start_time = time.monotonic()
    deadline = start_time + 60 * time_limit_minutes
    random = Random(seed)
    output_directory = Path(mkdtemp(prefix="lastloaf-fault-run-"))
    click.echo(f"Logs: {output_directory}")

    with (
        run_postgresql(output_directory) as postgresql,
        run_redis(output_directory) as broker,
        LiveStack(parse_database_url(postgresql.url), broker.url, output_directory) as stack,
        create_app(stack.config, create_gateways(stack.config)).app_context(),
    ):
        stack.run_flask("db", "upgrade").check_returncode()
        client = RetryingClient(stack.api_url, stack.sandbox_url, deadline)
        purchases = [Purchase(client, plan) for plan in create_purchase_plans(order_count, random)]
        scenarios = random.choices([*SCENARIO_WEIGHTS], [*SCENARIO_WEIGHTS.values()], k=order_count)
        stack.start()

        work = list(zip(purchases, scenarios, strict=True))
        place_orders(client, work, define_faults(stack, postgresql, broker))
        wait_for_recovery(deadline)
        report = build_report(purchases, client, stack.smtp_sink)
        audit = stack.run_flask("audit-orders", "--grace-minutes=0")

    click.echo(f"\nFinished in {time.monotonic() - start_time:.0f} s")
    for name, count in (report.totals | report.failure_counts).items():
        click.echo(f"{count:>6}  {name}")
    click.echo(f"flask audit-orders: {audit.stdout}{audit.stderr}", nl=False)
    sys.exit(1 if audit.returncode or any(report.failure_counts.values()) else 0)


if __name__ == "__main__":
    run_faults()
