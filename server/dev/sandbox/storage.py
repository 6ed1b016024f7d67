"""Sandbox state: JSON documents in one SQLite table."""

import json
import secrets
import sqlite3
import threading
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from flask import current_app

from dev.sandbox.errors import ProcessorError

Document = dict[str, Any]

SCHEMA = """
PRAGMA journal_mode = WAL;
PRAGMA synchronous = NORMAL;
CREATE TABLE IF NOT EXISTS documents (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    payment_intent_id TEXT,
    created INTEGER NOT NULL,
    due_at REAL,
    body TEXT NOT NULL
);
CREATE INDEX IF NOT EXISTS documents_by_kind ON documents (kind, sequence);
CREATE INDEX IF NOT EXISTS documents_by_intent ON documents (payment_intent_id, kind, sequence)
    WHERE payment_intent_id IS NOT NULL;
CREATE INDEX IF NOT EXISTS documents_by_due_at ON documents (kind, due_at)
    WHERE due_at IS NOT NULL;
"""


def build_document(kind: str, id_prefix: str, **fields: Any) -> Document:
    """Build a document. Its `internal` field holds state that the API does not show."""
    return {
        "id": f"{id_prefix}_{secrets.token_hex(12)}",
        "object": kind,
        "created": int(time.time()),
        "livemode": False,
        "internal": {},
        **fields,
    }


def serialize_document(document: Document) -> Document:
    return {name: value for name, value in document.items() if name != "internal"}


class Storage:
    def __init__(self, database_path: str) -> None:
        self._connection = sqlite3.connect(database_path, check_same_thread=False)
        self._connection.executescript(SCHEMA)
        self._lock = threading.Lock()

    @contextmanager
    def begin_transaction(self) -> Iterator[None]:
        """Serialize access. Every other method must be called inside this block."""
        with self._lock, self._connection:
            yield

    def save(self, document: Document, *, due_at: float | None = None) -> None:
        """Insert or replace `document`. `due_at` schedules background work on it."""
        self._connection.execute(
            "INSERT INTO documents (id, kind, payment_intent_id, created, due_at, body)"
            " VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE"
            " SET created = excluded.created, due_at = excluded.due_at, body = excluded.body",
            (
                document["id"],
                document["object"],
                document.get("payment_intent"),
                document["created"],
                due_at,
                json.dumps(document),
            ),
        )

    def delete(self, document: Document) -> None:
        self._connection.execute("DELETE FROM documents WHERE id = ?", (document["id"],))

    def find(self, kind: str, document_id: str) -> Document | None:
        return next(iter(self._select("id = ? AND kind = ?", document_id, kind)), None)

    def get(self, kind: str, document_id: str) -> Document:
        document = self.find(kind, document_id)
        if document is None:
            raise ProcessorError(
                f"No such {kind}: '{document_id}'", status_code=404, code="resource_missing"
            )
        return document

    def list_newest_first(
        self,
        kind: str,
        *,
        payment_intent_id: str | None = None,
        created_since: int = 0,
        starting_after: str | None = None,
        limit: int = -1,
    ) -> list[Document]:
        clause = "kind = ? AND created >= ?"
        values: list[Any] = [kind, created_since]
        if payment_intent_id:
            clause += " AND payment_intent_id = ?"
            values.append(payment_intent_id)
        if starting_after:
            clause += " AND sequence < (SELECT sequence FROM documents WHERE id = ?)"
            values.append(starting_after)
        return self._select(f"{clause} ORDER BY sequence DESC LIMIT ?", *values, limit)

    def list_due(self, kind: str, until: float, limit: int = -1) -> list[Document]:
        return self._select("kind = ? AND due_at <= ? ORDER BY due_at LIMIT ?", kind, until, limit)

    def _select(self, clause: str, *values: Any) -> list[Document]:
        rows = self._connection.execute(f"SELECT body FROM documents WHERE {clause}", values)
        return [json.loads(body) for (body,) in rows]


def get_storage() -> Storage:
    return current_app.extensions["storage"]
