"""Keyset pagination with signed, opaque cursors."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from lastloaf.api.fields import Length, Range
from lastloaf.api.schemas import BaseSchema, ResponseSchema
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.errors import InvalidInputError

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: Sequence[ItemT]
    next_cursor: str | None = None


class PageQuerySchema(BaseSchema):
    cursor = fields.String(load_default=None, validate=Length(max=500))
    limit = fields.Integer(load_default=DEFAULT_PAGE_SIZE, validate=Range(1, MAX_PAGE_SIZE))


@cache
def build_page_schema(item_schema: type[BaseSchema]) -> type[ResponseSchema]:
    """Return the `{items, nextCursor}` schema for `item_schema`, named after it in OpenAPI."""
    name = item_schema.__name__.removesuffix("Schema") + "PageSchema"
    page_fields = {
        "items": fields.List(fields.Nested(item_schema)),
        "next_cursor": fields.String(allow_none=True),
    }
    return type(name, (ResponseSchema,), page_fields)


def encode_cursor(values: Sequence[object], scope: str) -> str:
    """Sign `values` as text. `scope` names the sort order, so another list's cursor is refused."""
    serializer = URLSafeSerializer(get_config().secret_key, salt=scope)
    return serializer.dumps([str(value) for value in values])


def decode_cursor(cursor: str, scope: str) -> list[str]:
    try:
        return list(URLSafeSerializer(get_config().secret_key, salt=scope).loads(cursor))
    except BadData as error:
        raise InvalidInputError("cursor is not from this list", code="invalidCursor") from error


def paginate(
    statement: Select[ItemT],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[ItemT]:
    """Return the page after `cursor`. `sort_columns` must be non-null and unique together."""
    scope = ",".join(map(str, sort_columns))
    if cursor:
        texts = zip(sort_columns, decode_cursor(cursor, scope), strict=True)
        last_key = tuple_(
            *(literal(parse_sort_value(column, text), column.type) for column, text in texts)
        )
        key = tuple_(*sort_columns)
        statement = statement.where(key < last_key if descending else key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = db.session.execute(
        statement.add_columns(*sort_columns).order_by(*ordering).limit(limit + 1)
    ).all()
    next_cursor = encode_cursor(rows[limit - 1][1:], scope) if len(rows) > limit else None
    return Page([row[0] for row in rows[:limit]], next_cursor)


def parse_sort_value(column: InstrumentedAttribute[Any], text: str) -> object:
    python_type = column.type.python_type
    return datetime.fromisoformat(text) if python_type is datetime else python_type(text)
