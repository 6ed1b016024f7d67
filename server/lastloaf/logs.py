"""JSON logs on standard error, one object a line.

gunicorn's master imports this module before gevent patches the workers, so it must not import
Flask, Celery or anything else that imports `ssl`.
"""

import logging
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter

# The request being served, or the one that queued the running task.
current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

# Each repeats the line that Celery writes when the task ends.
REDUNDANT_LOGGERS = ("celery.beat", "celery.worker.strategy")


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "process", "message"],
            rename_fields={"levelname": "level", "name": "logger"},
            # Celery attaches a task's arguments and result as `data`.
            reserved_attrs=[*RESERVED_ATTRS, "data"],
            timestamp="time",
        )

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        return {**log_data, "request_id": current_request_id.get()}


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(LogFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    for name in REDUNDANT_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
