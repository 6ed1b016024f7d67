"""Every periodic task and its interval. Each one finds its work by querying PostgreSQL."""

from datetime import timedelta
from typing import Any

from celery import Task

PERIODIC_TASKS: "list[tuple[Task[[], Any], timedelta]]" = []


def build_beat_schedule() -> dict[str, dict[str, object]]:
    # `expires` stops runs from piling up while no worker is consuming them.
    return {
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for task, interval in PERIODIC_TASKS
    }
