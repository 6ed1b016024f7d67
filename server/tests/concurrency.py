from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from typing import Any

from flask import current_app

from lastloaf.database import db


def run_concurrently(function: Callable[[Any], Any], arguments: Iterable[Any]) -> list[Any]:
    """Call `function` with each argument, from threads that each have their own session."""
    app = current_app._get_current_object()

    def call_in_app_context(argument: Any) -> Any:
        with app.app_context():
            return function(argument)

    with ThreadPoolExecutor(max_workers=8) as executor:
        results = list(executor.map(call_in_app_context, arguments))
    db.session.expire_all()
    return results
