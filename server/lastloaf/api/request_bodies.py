"""Body parsing that refuses what Flask and webargs would truncate or crash on."""

from typing import Any

import flask
from flask.json.provider import DefaultJSONProvider
from marshmallow import Schema, missing
from webargs.flaskparser import FlaskParser


class BoundedRequest(flask.Request):
    def get_data(self, *args: Any, **kwargs: Any) -> Any:
        data = super().get_data(*args, **kwargs)
        # A chunked body is silently cut at max_content_length; only a further read raises 413.
        self.stream.read(1)
        return data


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("JSON is nested too deeply") from error


class ArgumentsParser(FlaskParser):
    def load_json(self, req: flask.Request, schema: Schema) -> Any:
        """Parse through Flask, which answers 400 to any ValueError, such as an overlong number."""
        return req.get_json() if req.is_json and req.get_data() else missing
