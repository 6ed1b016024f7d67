"""Strict reading of request parameters, and the list responses that they select."""

from collections.abc import Collection, Iterator
from typing import Any

from flask import request

from dev.sandbox.errors import ProcessorError
from dev.sandbox.storage import Document, get_storage, serialize_document

DEFAULT_PAGE_SIZE = 10
MAX_PAGE_SIZE = 100

Parameters = dict[str, Any]


def flatten_json(value: Any, name: str = "") -> Iterator[tuple[str, Any]]:
    if isinstance(value, dict):
        for key, child in value.items():
            yield from flatten_json(child, f"{name}.{key}" if name else key)
    else:
        yield name, value


def read_parameters(required: Collection[str] = (), optional: Collection[str] = ()) -> Parameters:
    """Return the parameters by flat name: `a[b]` in a form or query and `a.b` in JSON."""
    parameters: Parameters = request.args.to_dict()
    if request.method == "POST" and request.path.startswith("/v2/"):
        parameters.update(flatten_json(request.get_json(silent=True) or {}))
    elif request.is_json:
        raise ProcessorError("A /v1 request body must be form-encoded.")
    else:
        parameters.update(request.form.to_dict())

    for name in parameters:
        is_metadata = "metadata" in optional and name.startswith("metadata[")
        if not is_metadata and name not in required and name not in optional:
            raise ProcessorError(
                f"Received unknown parameter: {name}", code="parameter_unknown", param=name
            )
    for name in required:
        if parameters.get(name) in (None, ""):
            raise ProcessorError(
                f"Missing required param: {name}.", code="parameter_missing", param=name
            )
    return parameters


def get_integer(parameters: Parameters, name: str, default: int = 0) -> int:
    value = str(parameters.get(name, default))
    if not value.isdecimal():
        raise ProcessorError(
            f"Invalid integer for {name}.", code="parameter_invalid_integer", param=name
        )
    return int(value)


def get_metadata(parameters: Parameters) -> dict[str, str]:
    return {
        name.removeprefix("metadata[").removesuffix("]"): value
        for name, value in parameters.items()
        if name.startswith("metadata[")
    }


def require_values(parameters: Parameters, expected_values: Parameters) -> None:
    for name, expected_value in expected_values.items():
        if parameters[name] != expected_value:
            raise ProcessorError(f"{name} must be {expected_value!r}.", param=name)


def build_list_response(kind: str, filter_names: Collection[str] = ()) -> Document:
    parameters = read_parameters(
        optional={"limit", "starting_after", "created[gte]", *filter_names}
    )
    limit = get_integer(parameters, "limit", DEFAULT_PAGE_SIZE)
    if not 1 <= limit <= MAX_PAGE_SIZE:
        raise ProcessorError(f"limit must be from 1 to {MAX_PAGE_SIZE}.", param="limit")
    documents = get_storage().list_newest_first(
        kind,
        payment_intent_id=parameters.get("payment_intent"),
        created_since=get_integer(parameters, "created[gte]"),
        starting_after=parameters.get("starting_after"),
        limit=limit + 1,
    )
    return {
        "object": "list",
        "url": request.path,
        "data": [serialize_document(document) for document in documents[:limit]],
        "has_more": len(documents) > limit,
    }
