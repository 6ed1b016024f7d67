"""Short-lived links for downloads, which a browser opens without the bearer header."""

from collections.abc import Mapping
from typing import Any, NamedTuple
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import get_token_user
from lastloaf.config import get_config
from lastloaf.emails.pages import build_page_url
from lastloaf.errors import UnauthorizedError

LINK_LIFETIME_SECONDS = 10 * 60


class Download(NamedTuple):
    user: User
    parameters: dict[str, Any]


def build_download_url(name: str, user: User, parameters: Mapping[str, object]) -> str:
    """Return the URL of `/links/<name>`, with a token that is valid for that `name` only."""
    token = create_serializer(name).dumps([str(user.id), user.token_version, parameters])
    return build_page_url(f"{name}?token={token}")


def parse_download_token(name: str, token: str) -> Download | None:
    """Return None if `token` is invalid or expired, or its user's tokens were revoked."""
    try:
        user_id, token_version, parameters = create_serializer(name).loads(
            token, max_age=LINK_LIFETIME_SECONDS
        )
        return Download(get_token_user(UUID(user_id), token_version), parameters)
    except (BadData, UnauthorizedError):
        return None


def create_serializer(name: str) -> URLSafeTimedSerializer:
    return URLSafeTimedSerializer(get_config().secret_key, salt=name)
