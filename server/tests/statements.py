from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlalchemy import event

from lastloaf.database import db


@contextmanager
def record_statements() -> Iterator[list[str]]:
    """Yield a list that receives the SQL of every statement executed inside the block."""
    statements: list[str] = []

    def append_statement(statement: str, **_: object) -> None:
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", append_statement)


def count_statements(function: Callable[..., object], *args: object, **kwargs: object) -> int:
    with record_statements() as statements:
        function(*args, **kwargs)
    return len(statements)
