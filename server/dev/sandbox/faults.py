"""Fault switches. A rate is a probability from 0 to 1."""

import random
from dataclasses import dataclass

from flask import current_app


@dataclass
class Faults:
    # A delayed request is still executed, even after its client has timed out.
    delay_seconds: float = 0
    delay_rate: float = 1
    # A 503 before the request is executed.
    error_before_rate: float = 0
    # A 500 after the request took effect. Its idempotency key replays the 500.
    error_after_rate: float = 0
    webhook_drop_rate: float = 0
    webhook_repeat_rate: float = 0
    webhook_reorder_rate: float = 0
    # Delays and errors affect only requests with this path prefix and, if set, this method.
    path_prefix: str = "/"
    method: str | None = None
    # The number of faults still to inject; None for no limit.
    fault_limit: int | None = None

    def matches_request(self, method: str, path: str) -> bool:
        return path.startswith(self.path_prefix) and self.method in (None, method)

    def draw_fault(self, rate: float) -> bool:
        """Return whether to inject a fault now, and count it against `fault_limit`."""
        if self.fault_limit == 0 or random.random() >= rate:
            return False
        if self.fault_limit is not None:
            self.fault_limit -= 1
        return True


def get_faults() -> Faults:
    return current_app.extensions["faults"]
