from typing import Any

from werkzeug.test import TestResponse


def get_error(response: TestResponse) -> tuple[int, str]:
    return response.status_code, response.json["code"]


def list_values(response: TestResponse, key: str) -> list[Any]:
    """Return the value of `key` in each item of a page."""
    return [item[key] for item in response.json["items"]]
