"""Give each request an id, and log one line when it ends."""

import logging
import re
from time import perf_counter
from uuid import UUID, uuid4

from flask import Flask, Response, g, request

from lastloaf.logs import current_request_id

logger = logging.getLogger("lastloaf.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_.:=-]{8,128}")


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
    current_request_id.set(proxy_request_id if is_valid else uuid4().hex)
    g.request_start = perf_counter()


def log_response(response: Response) -> Response:
    # The URL is left out: query strings hold link secrets and positions, and paths device tokens.
    path_arguments = request.view_args or {}
    logger.info(
        "%s %s %d",
        request.method,
        request.url_rule or "(no route)",
        response.status_code,
        extra={
            "method": request.method,
            "route": request.url_rule and request.url_rule.rule,
            "status": response.status_code,
            "duration_ms": round((perf_counter() - g.request_start) * 1000, 1),
            "user_id": g.token_claims.user_id if "token_claims" in g else None,
            **{name: value for name, value in path_arguments.items() if isinstance(value, UUID)},
        },
    )
    response.headers[REQUEST_ID_HEADER] = current_request_id.get()
    return response
