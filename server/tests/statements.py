from collections.abc import Callable
from unittest.mock import Mock

from sqlalchemy import event

from lastloaf.database import db


def count_statements(function: Callable[..., object], *args: object, **kwargs: object) -> int:
    """Call `function`, and return the number of SQL statements that it executed."""
    listener = Mock()
    event.listen(db.engine, "before_cursor_execute", listener)
    try:
        function(*args, **kwargs)
    finally:
        event.remove(db.engine, "before_cursor_execute", listener)
    return listener.call_count
