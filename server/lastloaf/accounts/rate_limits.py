"""Route decorators that limit requests both per account and per client address."""

from collections.abc import Callable
from hashlib import sha256
from typing import Any, TypeVar, cast

from flask import request
from werkzeug.exceptions import HTTPException

from lastloaf.accounts.authentication import get_current_user
from lastloaf.accounts.models import normalize_email
from lastloaf.extensions import limiter

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def limit_per_account(limit: str, *, per_address: str) -> Callable[[ViewT], ViewT]:
    """Limit a signed-in route. Apply it below `login_required`."""
    return combine_limits(limit, lambda: str(get_current_user().id), per_address)


def limit_per_email(limit: str, *, per_address: str) -> Callable[[ViewT], ViewT]:
    """Limit a signed-out route by the body's `email`, whether or not it has an account."""
    return combine_limits(limit, digest_request_email, per_address)


def combine_limits(
    account_limit: str, get_account_key: Callable[[], str], address_limit: str
) -> Callable[[ViewT], ViewT]:
    def decorate_view(view: ViewT) -> ViewT:
        limited_view = limiter.limit(account_limit, key_func=get_account_key)(view)
        return cast(ViewT, limiter.limit(address_limit)(limited_view))

    return decorate_view


def digest_request_email() -> str:
    """Return a digest, so that no email address is stored in Redis or logged."""
    try:
        body = request.get_json()
    except HTTPException:
        # The route refuses this body. The limiter would take any exception for a Redis outage.
        body = None
    email = body.get("email") if isinstance(body, dict) else None
    normalized_email = normalize_email(email) if isinstance(email, str) else ""
    return sha256(normalized_email.encode(errors="replace")).hexdigest()
