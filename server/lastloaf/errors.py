"""Errors that become API responses: a stable `code` for the app and a technical `message`."""

from collections.abc import Mapping
from http import HTTPStatus


class ApiError(Exception):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internalError"

    def __init__(
        self,
        message: str,
        *,
        code: str | None = None,
        fields: Mapping[str, str] | None = None,
        details: Mapping[str, object] | None = None,
    ) -> None:
        """`fields` and `details` are sent as given, so their keys are camelCase."""
        super().__init__(message)
        self.code = code or self.code
        self.fields = fields
        self.details = details


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "notFound"


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payloadTooLarge"


class InvalidInputError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "validationFailed"


class InvalidFieldError(InvalidInputError):
    def __init__(self, field_name: str, field_code: str, message: str) -> None:
        super().__init__(message, fields={field_name: field_code})


class ServiceUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "serviceUnavailable"
