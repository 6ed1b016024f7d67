from collections.abc import Callable
from typing import TypeVar, cast

import gevent

ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[], ResultT]) -> ResultT:
    """Run CPU-bound `function` on a native thread, so the worker's sockets stay responsive."""
    return cast(ResultT, gevent.get_hub().threadpool.apply(function))
