import gzip
import json

import pytest
from flask.testing import FlaskClient


def test_json_is_compressed_for_a_client_that_accepts_gzip(client: FlaskClient) -> None:
    response = client.get("/countries", headers={"Accept-Encoding": "gzip, br"})

    assert json.loads(gzip.decompress(response.data)) == client.get("/countries").json


@pytest.mark.parametrize("path", ["/social-links", "/absent", "/links/sign-in?code=abc"])
def test_response_is_not_cached_sniffed_or_referred_from(client: FlaskClient, path: str) -> None:
    headers = client.get(path).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["X-Content-Type-Options"] == "nosniff"
    assert headers["Referrer-Policy"] == "no-referrer"


@pytest.mark.parametrize(("scheme", "is_expected"), [("https", True), ("http", False)])
def test_strict_transport_security_is_sent_over_tls_only(
    client: FlaskClient, scheme: str, is_expected: bool
) -> None:
    response = client.get("/health", base_url=f"{scheme}://localhost")

    assert ("Strict-Transport-Security" in response.headers) is is_expected
