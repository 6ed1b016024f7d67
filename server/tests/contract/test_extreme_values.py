"""Every documented field of a valid request, set in turn to values at the ends of its type."""

from collections.abc import Iterator
from typing import Any

import pytest
from flask import Flask
from flask.testing import FlaskClient

from tests.contract.access_rules import choose_actor
from tests.contract.marketplace import Marketplace
from tests.contract.operations import (
    IDEMPOTENCY_HEADERS,
    OPENAPI,
    OPERATIONS,
    build_bodies,
    build_path_parameters,
    build_queries,
)

EXTREME_NUMBERS = [-1, 0, 2**31 - 1, 2**31, 2**63, 10**400, 1e308, float("nan"), "²", True]
EXTREME_TEXTS = ["", "\x00", "%_\\'\"{}", "\u0301" * 3, "²", "9" * 30, "a\r\nb: c", "\ufdfa" * 60]
EXTREME_VALUES_BY_KIND = {
    "integer": EXTREME_NUMBERS,
    "number": [*EXTREME_NUMBERS, 90, -90, 180, 5e-324],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00", "2100-12-31T23:59Z"],
    "string": EXTREME_TEXTS,
    "array": [[], [None], [[]], ["\x00"]],
}
VALIDATING_OPERATION_IDS = [
    name for name, operation in OPERATIONS.items() if "422" in operation.definition["responses"]
]


def resolve_schema(schema: dict[str, Any]) -> dict[str, Any]:
    if options := schema.get("anyOf") or schema.get("allOf"):
        return resolve_schema(options[0])
    name = schema.get("$ref", "").rpartition("/")[2]
    return OPENAPI["components"]["schemas"].get(name, schema)


def generate_variants(schema: dict[str, Any], valid_value: Any) -> Iterator[object]:
    """Yield copies of `valid_value` in which one field, at any depth, is extreme."""
    schema = resolve_schema(schema)
    types = schema.get("type", [])
    yield None
    for kind in [schema.get("format"), *([types] if isinstance(types, str) else types)]:
        yield from EXTREME_VALUES_BY_KIND.get(kind, [])
    if "items" in schema and valid_value:
        yield from ([item] for item in generate_variants(schema["items"], valid_value[0]))
    for name, field_schema in schema.get("properties", {}).items():
        valid_fields = valid_value or {}
        for value in generate_variants(field_schema, valid_fields.get(name)):
            yield valid_fields | {name: value}


def generate_requests(operation_id: str, marketplace: Marketplace) -> Iterator[dict[str, Any]]:
    definition = OPERATIONS[operation_id].definition
    query_fields = {
        parameter["name"]: parameter["schema"]
        for parameter in definition.get("parameters", [])
        if parameter["in"] == "query"
    }
    content = definition.get("requestBody", {}).get("content", {})
    body_schema = content.get("application/json", {}).get("schema", {})

    for query in generate_variants({"properties": query_fields}, build_queries().get(operation_id)):
        yield {"query_string": query}
    for body in generate_variants(body_schema, build_bodies(marketplace).get(operation_id)):
        yield {"json": body}


@pytest.mark.parametrize("operation_id", VALIDATING_OPERATION_IDS)
def test_extreme_value_is_no_server_error(
    app: Flask,
    client: FlaskClient,
    marketplace: Marketplace,
    operation_id: str,
    monkeypatch: pytest.MonkeyPatch,
) -> None:
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    operation = OPERATIONS[operation_id]
    path = operation.path.format_map(build_path_parameters(marketplace))

    def get_status(arguments: dict[str, Any]) -> int:
        headers = marketplace.build_headers(choose_actor(operation_id)) | IDEMPOTENCY_HEADERS
        return client.open(path, method=operation.method, headers=headers, **arguments).status_code

    requests = generate_requests(operation_id, marketplace)
    assert [arguments for arguments in requests if get_status(arguments) >= 500] == []
