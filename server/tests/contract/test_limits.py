"""Bodies that no schema describes, and the limits that apply before a route runs."""

from io import BytesIO, RawIOBase

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.app import MAX_JSON_BODY_BYTES
from lastloaf.listings.photo_routes import MAX_PHOTO_BYTES
from tests.accounts.factories import build_auth_headers, create_user
from tests.listings.helpers import get_nearby
from tests.stores.factories import create_store

MULTIPART_START = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'


class EndlessStream(RawIOBase):
    def __init__(self, prefix: bytes) -> None:
        self.prefix = BytesIO(prefix)
        self.byte_count = 0

    def readinto(self, buffer: bytearray) -> int:
        buffer[:] = self.prefix.read(len(buffer)).ljust(len(buffer), b"a")
        self.byte_count += len(buffer)
        return len(buffer)


def post_stream(
    client: FlaskClient, path: str, content_type: str, stream: EndlessStream, **environ: str
) -> TestResponse:
    return client.post(
        path,
        content_type=content_type,
        headers=build_auth_headers(create_store().owner),
        environ_overrides={"wsgi.input": stream, "wsgi.input_terminated": True, **environ},
    )


OVERSIZED_REQUESTS = pytest.mark.parametrize(
    ("path", "content_type", "prefix", "limit"),
    [
        ("/auth/login", "application/json", b'{"email": "', MAX_JSON_BODY_BYTES),
        ("/stores", "application/json", b'{"name": "', MAX_JSON_BODY_BYTES),
        ("/webhooks/payments", "application/json", b'{"id": "', MAX_JSON_BODY_BYTES),
        ("/photos", "multipart/form-data; boundary=x", MULTIPART_START, MAX_PHOTO_BYTES),
    ],
    ids=["login", "store", "webhook", "photo"],
)


@OVERSIZED_REQUESTS
def test_body_declared_too_large_is_refused_unread(
    client: FlaskClient, path: str, content_type: str, prefix: bytes, limit: int
) -> None:
    stream = EndlessStream(prefix)

    response = post_stream(client, path, content_type, stream, CONTENT_LENGTH=str(2 * limit))

    assert (response.status_code, stream.byte_count) == (413, 0)


@OVERSIZED_REQUESTS
def test_chunked_body_is_refused_at_the_limit(
    client: FlaskClient, path: str, content_type: str, prefix: bytes, limit: int
) -> None:
    stream = EndlessStream(prefix)

    response = post_stream(client, path, content_type, stream, HTTP_TRANSFER_ENCODING="chunked")

    assert response.status_code == 413
    assert stream.byte_count < 1.01 * limit


@pytest.mark.parametrize(
    "body",
    [
        b"[" * 60_000,
        b'{"email": ' + b"9" * 60_000 + b"}",
        b'{"email": ' + b"[" * 900 + b"]" * 900 + b"}",
        b'{"email": NaN}',
        b'{"\\ud800": 1}',
        b"\xff\xfe\xfd",
        b"[]",
        b"null",
    ],
    ids=["deep", "long number", "nested", "nan", "surrogate key", "binary", "array", "null"],
)
@pytest.mark.parametrize("path", ["/auth/login", "/support/threads"])
def test_pathological_json_is_a_client_error(client: FlaskClient, path: str, body: bytes) -> None:
    headers = build_auth_headers(create_user())

    response = client.post(path, data=body, content_type="application/json", headers=headers)

    assert response.status_code in (400, 422)


@pytest.mark.parametrize(("limit", "expected_status"), [(100, 200), (101, 422), (0, 422)])
def test_page_size_is_limited(client: FlaskClient, limit: int, expected_status: int) -> None:
    assert get_nearby(client, limit=limit).status_code == expected_status
