"""Compression, and the headers of every response whose route does not set its own."""

from flask import Flask, Response, request
from flask_compress import Compress

DEFAULT_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
STRICT_TRANSPORT_SECURITY = "max-age=31536000"


def init_response_headers(app: Flask) -> None:
    app.config.update(
        COMPRESS_ALGORITHM="gzip",
        # Higher levels take more CPU to shrink a page by a few percent.
        COMPRESS_LEVEL=1,
        # HTML pages reflect their query beside a secret, which compression would leak (BREACH).
        COMPRESS_MIMETYPES=["application/json"],
        COMPRESS_EVALUATE_CONDITIONAL_REQUEST=False,
    )
    Compress(app)
    app.after_request(add_default_headers)


def add_default_headers(response: Response) -> Response:
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if request.is_secure:
        response.headers["Strict-Transport-Security"] = STRICT_TRANSPORT_SECURITY
    return response
