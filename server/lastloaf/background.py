"""Celery's configuration, and queueing a task from a transaction."""

import logging
from typing import Any

from celery import Celery, Task
from flask import Flask
from kombu import Queue
from kombu.exceptions import OperationalError

from lastloaf.config import Config
from lastloaf.extensions import REDIS_TIMEOUTS
from lastloaf.transactions import run_after_commit

logger = logging.getLogger(__name__)


EMAIL_TASK_PATTERNS = ("lastloaf.accounts.tasks.*", "lastloaf.notifications.tasks.*")


def init_celery(app: Flask, config: Config) -> "Celery[Any]":
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: object, **kwargs: object) -> object:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": config.redis_key_prefix,
            "max_retries": 0,
            # The outbox replaces a lost message. kombu's own record of unacknowledged ones costs
            # two Redis calls each, and restoring them crashes the worker when Redis is lost.
            "ack_emulation": False,
            **REDIS_TIMEOUTS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # By default, a request waits indefinitely for one of the pool's 10 connections.
        broker_pool_acquire_timeout=REDIS_TIMEOUTS["socket_timeout"],
        task_ignore_result=True,
        task_publish_retry=False,
        # Workers alternate between the queues, so an unresponsive mail server's backlog does not
        # hold up refunds and deadlines. Prefetched messages would still wait behind it.
        task_default_queue="default",
        task_queues=[Queue(name, routing_key=name) for name in ("default", "notifications")],
        task_routes={pattern: {"queue": "notifications"} for pattern in EMAIL_TASK_PATTERNS},
        worker_prefetch_multiplier=1,
        worker_enable_remote_control=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery


def enqueue_after_commit(task: "Task[..., Any]", *arguments: str) -> None:
    """Queue `task` once the transaction commits.

    The message may be lost, so the transaction must also write a row that a beat task finds.
    """

    def enqueue_task() -> None:
        try:
            task.delay(*arguments)
        except OperationalError as error:
            logger.warning("could not enqueue task %s: %s", task.name, error)

    run_after_commit(enqueue_task)
