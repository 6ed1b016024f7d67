"""The Blueprint and Api classes from which openapi.json is generated."""

from typing import Any

import flask_smorest

from lastloaf.api.request_bodies import ArgumentsParser
from lastloaf.api.schemas import ErrorSchema, convert_to_camel_case

OPENAPI_SETTINGS = {
    "API_TITLE": "Lastloaf API",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "components": {
            "securitySchemes": {
                "bearerAuth": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
            }
        },
        "security": [{"bearerAuth": []}],
    },
}


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = ArgumentsParser()

    def add_url_rule(
        self, rule: str, endpoint: str | None = None, view_func: Any = None, **options: Any
    ) -> None:
        """Register `view_func`, with its name as the OpenAPI operationId."""
        documented_view = self.doc(operationId=convert_to_camel_case(view_func.__name__))(view_func)
        super().add_url_rule(rule, endpoint, documented_view, **options)


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema
