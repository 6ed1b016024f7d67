"""Turn every exception into the `{code, message, fields?, details?}` body."""

import logging
from collections.abc import Iterator
from http import HTTPStatus

from flask import Flask, Response, jsonify, request
from marshmallow.fields import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge, UnprocessableEntity

from lastloaf.api.fields import CodedMessage
from lastloaf.errors import (
    ApiError,
    InvalidInputError,
    PayloadTooLargeError,
    ServiceUnavailableError,
)
from lastloaf.gateways.payment import PaymentGatewayError

logger = logging.getLogger(__name__)

ERROR_CODES_BY_STATUS: dict[int, str] = {
    HTTPStatus.BAD_REQUEST: "malformedJson",
    HTTPStatus.NOT_FOUND: "notFound",
    HTTPStatus.METHOD_NOT_ALLOWED: "methodNotAllowed",
    HTTPStatus.TOO_MANY_REQUESTS: "rateLimited",
    HTTPStatus.INTERNAL_SERVER_ERROR: "internalError",
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(UnprocessableEntity, handle_validation_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
    app.register_error_handler(PaymentGatewayError, handle_processor_failure)


def handle_api_error(error: ApiError) -> tuple[Response, int]:
    body = {
        "code": error.code,
        "message": str(error),
        "fields": error.fields,
        "details": error.details,
    }
    return jsonify({key: value for key, value in body.items() if value is not None}), error.status


def handle_http_error(error: HTTPException) -> tuple[Response, int, list[tuple[str, str]]]:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = ERROR_CODES_BY_STATUS.get(status, "badRequest")
    headers = [(name, value) for name, value in error.get_headers() if name != "Content-Type"]
    return jsonify(code=code, message=error.description), status, headers


def handle_validation_error(error: UnprocessableEntity) -> tuple[Response, int]:
    # webargs attaches `data`, with the messages keyed by request location and then by field.
    messages_by_location = error.data["messages"]  # type: ignore[attr-defined]
    first_messages = {
        field_name: next(iterate_messages(messages))
        for messages_by_field in messages_by_location.values()
        for field_name, messages in messages_by_field.items()
    }
    return handle_api_error(
        InvalidInputError(
            "; ".join(f"{name}: {message}" for name, message in first_messages.items()),
            fields={name: get_field_code(message) for name, message in first_messages.items()},
        )
    )


def handle_oversized_body(error: RequestEntityTooLarge) -> tuple[Response, int]:
    message = f"request body exceeds the limit of {request.max_content_length} bytes"
    return handle_api_error(PayloadTooLargeError(message))


def handle_database_outage(error: Exception) -> tuple[Response, int]:
    logger.error("database is unavailable", exc_info=error)
    return handle_api_error(ServiceUnavailableError("database is unavailable"))


def handle_processor_failure(error: PaymentGatewayError) -> tuple[Response, int]:
    logger.error("payment processor request failed: %s", error)
    return handle_api_error(
        ServiceUnavailableError(
            "payment processor request failed", code="paymentProcessorUnavailable"
        )
    )


def iterate_messages(messages: object) -> Iterator[str]:
    """Flatten marshmallow's nested lists and dictionaries of messages."""
    if isinstance(messages, str):
        yield messages
    elif isinstance(messages, dict | list):
        for child in messages.values() if isinstance(messages, dict) else messages:
            yield from iterate_messages(child)


def get_field_code(message: str) -> str:
    if isinstance(message, CodedMessage):
        return message.code
    return "required" if message == Field.default_error_messages["required"] else "invalid"
