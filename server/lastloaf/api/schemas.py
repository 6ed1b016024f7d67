"""Base schemas: snake_case in Python, camelCase in JSON."""

import re
from collections.abc import Mapping
from typing import Any

import marshmallow
from marshmallow import ValidationError, fields, pre_load

# PostgreSQL text cannot hold NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


def has_unstorable_text(value: object) -> bool:
    values = value if isinstance(value, list) else [value]
    return any(isinstance(item, str) and UNSTORABLE_CHARACTER.search(item) for item in values)


class BaseSchema(marshmallow.Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)

    @pre_load
    def reject_unstorable_text(self, data: Any, **kwargs: Any) -> Any:
        if isinstance(data, Mapping):
            for key, value in data.items():
                if has_unstorable_text(value):
                    raise ValidationError("contains a NUL character or a lone surrogate", key)
        return data


class ResponseSchema(BaseSchema):
    """A response body. Every key is always present; declare nullable ones with allow_none."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class UrlSchema(ResponseSchema):
    url = fields.String()


class ErrorSchema(marshmallow.Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_codes = fields.Dict(keys=fields.String(), values=fields.String(), data_key="fields")
    details = fields.Dict()
