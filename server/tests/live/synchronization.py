"""Ways to make requests overlap, and to wait for the worker."""

from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier
from typing import Any

from sqlalchemy import select, text

from dev.live_stack.processes import wait_until
from lastloaf.database import Entity, db, get_current_time
from lastloaf.reports.audit import audit_outbox

COUNT_BLOCKED_SESSIONS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)

Action = Callable[[], Any]


def run_simultaneously(actions: Sequence[Action]) -> list[Any]:
    barrier = Barrier(len(actions))

    def run_action(action: Action) -> Any:
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        results = list(executor.map(run_action, actions))
    db.session.expire_all()
    return results


@contextmanager
def hold_row_lock(row: Entity) -> Iterator[None]:
    model = type(row)
    with db.engine.begin() as connection:
        connection.execute(select(model.id).where(model.id == row.id).with_for_update())
        yield


def wait_for_blocked_sessions(session_count: int) -> None:
    def count_blocked_sessions() -> int:
        # pg_stat_activity is constant within a transaction, so each poll needs a new one.
        with db.engine.connect() as connection:
            return connection.scalar(COUNT_BLOCKED_SESSIONS)

    wait_until(
        lambda: count_blocked_sessions() >= session_count, f"{session_count} sessions are blocked"
    )


def run_race(contended_row: Entity, *actions: Action) -> list[Any]:
    """Block every action on a row lock, so that each has read the old state, then release them.

    PostgreSQL queues the waiters, so the actions win in the order given.
    """
    with ThreadPoolExecutor(len(actions)) as executor:
        with hold_row_lock(contended_row):
            futures = []
            for action in actions:
                futures.append(executor.submit(action))
                wait_for_blocked_sessions(len(futures))
        results = [future.result() for future in futures]
    db.session.expire_all()
    return results


def list_status_codes(responses: Sequence[Any]) -> list[int]:
    return [response.status_code for response in responses]


def wait_for_outbox() -> None:
    wait_until(lambda: not any(audit_outbox(get_current_time())), "the outbox is empty")
    db.session.expire_all()
