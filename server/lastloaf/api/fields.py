"""marshmallow fields and validators whose errors carry the API's field codes."""

import unicodedata
from collections.abc import Sized
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any, Self, TypeVar

from marshmallow import ValidationError, fields, validate

SizedT = TypeVar("SizedT", bound=Sized)
ValueT = TypeVar("ValueT")

# Time zone conversion and date arithmetic overflow near the ends of datetime's range.
MIN_YEAR = 2000
MAX_YEAR = 2100
COORDINATE_DECIMAL_COUNT = 20


class CodedMessage(str):
    """A validation message with the field code that the app translates."""

    code: str

    def __new__(cls, code: str, message: str) -> Self:
        instance = super().__new__(cls, message)
        instance.code = code
        return instance


class Length(validate.Length):
    def __call__(self, value: SizedT) -> SizedT:
        if self.min is not None and len(value) < self.min:
            code = "tooShort" if value else "required"
            raise ValidationError(CodedMessage(code, f"length {len(value)} is below {self.min}"))
        if self.max is not None and len(value) > self.max:
            raise ValidationError(
                CodedMessage("tooLong", f"length {len(value)} exceeds {self.max}")
            )
        return value


class Range(validate.Range):
    def __call__(self, value: ValueT) -> ValueT:
        try:
            return super().__call__(value)
        except ValidationError as error:
            raise ValidationError(CodedMessage("outOfRange", str(error))) from error


LATITUDE_RANGE = Range(-90, 90)
LONGITUDE_RANGE = Range(-180, 180)
DATE_RANGE = Range(date(MIN_YEAR, 1, 1), date(MAX_YEAR, 12, 31))


class Text(fields.String):
    """Typed text, trimmed and in Unicode NFC before it is validated."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return unicodedata.normalize("NFC", text).strip()


class UtcDateTime(fields.AwareDateTime):
    """An ISO 8601 time with an offset, converted to UTC in both directions."""

    def _serialize(self, value: datetime | None, attr: str | None, obj: Any, **kwargs: Any) -> Any:
        return value and value.astimezone(UTC).isoformat().replace("+00:00", "Z")

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> datetime:
        instant = super()._deserialize(value, attr, data, **kwargs)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            message = f"year {instant.year} is not between {MIN_YEAR} and {MAX_YEAR}"
            raise ValidationError(CodedMessage("outOfRange", message))
        return instant.astimezone(UTC)


class Coordinate(fields.Float):
    """Degrees. A vanishingly small value becomes 0, as squaring it underflows in PostgreSQL."""

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> float:
        return round(super()._deserialize(value, attr, data, **kwargs), COORDINATE_DECIMAL_COUNT)


def build_choice_field(choices: type[StrEnum]) -> fields.String:
    """Return a field for an enum whose values are stored as plain text in an array column."""
    return fields.String(validate=validate.OneOf([choice.value for choice in choices]))
