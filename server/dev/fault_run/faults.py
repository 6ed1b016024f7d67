"""The faults. Each is a context manager that injects it on entry and repairs it on exit."""

import signal
import threading
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, ExitStack, contextmanager
from functools import partial

import redis

from dev.live_stack.processes import ManagedProcess
from dev.live_stack.services import Service
from dev.live_stack.smtp_sink import SmtpSink
from dev.live_stack.stack import LiveStack
from dev.sandbox.client import SandboxClient
from lastloaf.gateways.payment_stripe_http import READ_TIMEOUT_SECONDS

Fault = Callable[[], AbstractContextManager[None]]

FLUSH_INTERVAL_SECONDS = 0.2
PROCESSOR_TIMEOUTS = {"delay_seconds": READ_TIMEOUT_SECONDS + 2, "delay_rate": 0.05}
PROCESSOR_ERRORS = {"error_after_rate": 0.2, "error_before_rate": 0.1}
WEBHOOK_FAULTS = {"webhook_drop_rate": 0.4, "webhook_repeat_rate": 0.5, "webhook_reorder_rate": 0.5}


@contextmanager
def kill_process(
    process: ManagedProcess, signal_number: signal.Signals = signal.SIGKILL
) -> Iterator[None]:
    process.stop(signal_number)
    yield
    process.start()


@contextmanager
def freeze_process(process: ManagedProcess) -> Iterator[None]:
    process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        process.send_signal(signal.SIGCONT)


@contextmanager
def flush_redis_repeatedly(url: str) -> Iterator[None]:
    is_repaired = threading.Event()

    def flush_until_repaired() -> None:
        with redis.Redis.from_url(url) as client:
            while not is_repaired.wait(FLUSH_INTERVAL_SECONDS):
                client.flushall()

    threading.Thread(target=flush_until_repaired, daemon=True).start()
    try:
        yield
    finally:
        is_repaired.set()


@contextmanager
def stop_smtp(sink: SmtpSink) -> Iterator[None]:
    sink.stop()
    yield
    sink.start()


@contextmanager
def inject_processor_faults(sandbox_url: str, **switches: float) -> Iterator[None]:
    SandboxClient(sandbox_url).set_faults(**switches)
    yield
    SandboxClient(sandbox_url).set_faults()


@contextmanager
def combine_faults(*faults: Fault) -> Iterator[None]:
    with ExitStack() as active_faults:
        for fault in faults:
            active_faults.enter_context(fault())
        yield


def define_faults(stack: LiveStack, postgresql: Service, broker: Service) -> dict[str, Fault]:
    kill_worker = partial(kill_process, stack.worker)
    flush_redis = partial(flush_redis_repeatedly, broker.url)
    stop_mail_server = partial(stop_smtp, stack.smtp_sink)
    inject_faults = partial(inject_processor_faults, stack.sandbox_url)
    inject_all_processor_faults = partial(
        inject_faults, **PROCESSOR_TIMEOUTS, **PROCESSOR_ERRORS, **WEBHOOK_FAULTS
    )
    # SIGQUIT is PostgreSQL's immediate shutdown, so the restart goes through crash recovery.
    return {
        "worker killed": kill_worker,
        "PostgreSQL crashed": partial(kill_process, postgresql.process, signal.SIGQUIT),
        "worker, Redis, SMTP and processor at once": partial(
            combine_faults, inject_all_processor_faults, stop_mail_server, flush_redis, kill_worker
        ),
        "API and beat killed": partial(
            combine_faults, partial(kill_process, stack.beat), partial(kill_process, stack.api)
        ),
        "Redis killed": partial(kill_process, broker.process),
        "Redis frozen": partial(freeze_process, broker.process),
        "Redis flushed": flush_redis,
        "SMTP down": stop_mail_server,
        "processor times out": partial(inject_faults, **PROCESSOR_TIMEOUTS),
        "processor fails before and after succeeding": partial(inject_faults, **PROCESSOR_ERRORS),
        "webhooks dropped, repeated and reordered": partial(inject_faults, **WEBHOOK_FAULTS),
    }
