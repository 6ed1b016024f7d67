"""Short-lived tokens for download links, which a browser opens without the bearer header."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any
from uuid import UUID

from itsdangerous import BadData, URLSafeTimedSerializer

from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import get_token_user
from lastloaf.config import get_config
from lastloaf.errors import UnauthorizedError

LINK_LIFETIME = timedelta(minutes=10)


def sign_link_token(purpose: str, user: User, data: Mapping[str, object] | None = None) -> str:
    serializer = URLSafeTimedSerializer(get_config().secret_key, salt=purpose)
    return serializer.dumps([str(user.id), user.token_version, dict(data or {})])


def load_link_token(purpose: str, token: str) -> tuple[User, dict[str, Any]]:
    """Return the user and data of a token signed for `purpose`, or raise 401."""
    serializer = URLSafeTimedSerializer(get_config().secret_key, salt=purpose)
    try:
        user_id, token_version, data = serializer.loads(token, max_age=LINK_LIFETIME.seconds)
    except BadData as error:
        raise UnauthorizedError(f"{purpose} link is invalid or has expired") from error
    return get_token_user(UUID(user_id), token_version), data
