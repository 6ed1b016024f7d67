"""Context managers during which Redis or the mail server fails."""

from collections.abc import Iterator
from contextlib import contextmanager
from unittest.mock import patch

from celery import Task
from kombu.exceptions import OperationalError

from lastloaf.gateways import get_gateways
from lastloaf.gateways.email import EmailUnavailableError


@contextmanager
def simulate_broker_outage() -> Iterator[None]:
    with patch.object(Task, "apply_async", side_effect=OperationalError("connection refused")):
        yield


@contextmanager
def simulate_smtp_failure(error_type: type[Exception] = EmailUnavailableError) -> Iterator[None]:
    with patch.object(get_gateways().email, "error", error_type("simulated failure")):
        yield
