from typing import Any

import pytest
from flask.testing import FlaskClient

from tests.responses import get_error


def test_unknown_path_has_the_error_format(client: FlaskClient) -> None:
    assert client.get("/unknown").json["code"] == "notFound"


@pytest.mark.parametrize(
    ("query_string", "expected_code"),
    [
        ({}, "required"),
        ({"query": "   "}, "required"),
        ({"query": "a" * 201}, "tooLong"),
        ({"query": "a\x00b"}, "invalid"),
    ],
)
def test_invalid_field_has_a_field_code(
    client: FlaskClient, query_string: dict[str, Any], expected_code: str
) -> None:
    response = client.get("/geocode", query_string=query_string)

    assert (response.status_code, response.json["fields"]) == (422, {"query": expected_code})


def test_malformed_json_has_the_error_format(client: FlaskClient) -> None:
    response = client.post("/auth/login", data="{", content_type="application/json")

    assert get_error(response) == (400, "malformedJson")


def test_oversized_body_names_the_limit(client: FlaskClient) -> None:
    response = client.post("/auth/login", json={"email": "a" * 70_000})

    assert (response.status_code, response.json["message"]) == (
        413,
        "request body exceeds the limit of 65536 bytes",
    )
