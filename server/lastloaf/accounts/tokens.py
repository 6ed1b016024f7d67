"""Session tokens (JWT)."""

from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select

from lastloaf.accounts.models import User
from lastloaf.config import get_config
from lastloaf.database import db, get_current_time
from lastloaf.errors import UnauthorizedError

ALGORITHM = "HS256"
TOKEN_LIFETIME = timedelta(days=30)
# Every signed-in request runs one of these, so they are built once.
TOKEN_VERSION_BY_ID = select(User.token_version).where(User.id == bindparam("user_id"))
USER_BY_ID = (
    select(User).where(User.id == bindparam("user_id")).execution_options(populate_existing=True)
)


class RevokedTokenError(UnauthorizedError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(f"token of user {user_id} is revoked")


@dataclass(frozen=True, repr=False)
class UserSession:
    token: str
    user: User
    is_new_user: bool = False


@dataclass(frozen=True)
class TokenClaims:
    """A token's claims. Times are Unix timestamps."""

    user_id: UUID
    token_version: int
    expires_at: int
    email_link_redeemed_at: int | None


@cache
def load_signing_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, ALGORITHM)


def create_token(user: User, email_link_redeemed_at: int | None = None) -> str:
    now = get_current_time()
    claims = {
        "sub": str(user.id),
        "roles": user.roles,
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
        "tokenVersion": user.token_version,
        "emailLinkRedeemedAt": email_link_redeemed_at,
    }
    return jwt.encode(claims, load_signing_key(get_config().secret_key), ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    try:
        # `iat` is not verified, because another instance's clock may be slightly ahead.
        claims = jwt.decode(
            token,
            load_signing_key(get_config().secret_key),
            algorithms=[ALGORITHM],
            options={"require": ["sub", "exp", "tokenVersion"], "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"token is invalid: {type(error).__name__}") from error
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        token_version=claims["tokenVersion"],
        expires_at=claims["exp"],
        email_link_redeemed_at=claims.get("emailLinkRedeemedAt"),
    )


def check_token_version(user_id: UUID, token_version: int) -> None:
    """Raise as `get_token_user` does, without the cost of loading a User."""
    if db.session.connection().scalar(TOKEN_VERSION_BY_ID, {"user_id": user_id}) != token_version:
        raise RevokedTokenError(user_id)


def get_token_user(user_id: UUID, token_version: int) -> User:
    user = db.session.scalar(USER_BY_ID, {"user_id": user_id})
    if user is None or user.token_version != token_version:
        raise RevokedTokenError(user_id)
    return user
