"""Carry a request's id into the logs of the Celery tasks that it queues."""

from typing import Any

from celery import Task, signals

from lastloaf.logs import current_request_id

REQUEST_ID_HEADER = "request_id"


def connect_task_logging() -> None:
    signals.setup_logging.connect(keep_logging_configuration)
    signals.before_task_publish.connect(add_request_id_header)
    signals.task_prerun.connect(restore_request_id)
    signals.task_postrun.connect(clear_request_id)


def keep_logging_configuration(**kwargs: Any) -> None:
    """Celery replaces the root logger's handlers unless `setup_logging` has a receiver."""


def add_request_id_header(headers: dict[str, object], **kwargs: Any) -> None:
    headers[REQUEST_ID_HEADER] = current_request_id.get()


def restore_request_id(task: "Task[..., Any]", task_id: str, **kwargs: Any) -> None:
    """A periodic task has no request, so its own id groups its lines."""
    current_request_id.set(task.request.get(REQUEST_ID_HEADER) or task_id)


def clear_request_id(**kwargs: Any) -> None:
    current_request_id.set(None)
