"""The user row lock, which is taken before any store, order or listing lock."""

from uuid import UUID

from sqlalchemy import bindparam, select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.errors import UnauthorizedError

# Every change to an order runs this, so it is built once.
LOCK_USERS = (
    select(User.id)
    .where(User.id.in_(bindparam("user_ids", expanding=True)))
    .order_by(User.id)
    .with_for_update(read=True, key_share=True)
)


def lock_users(*user_ids: UUID | None) -> bool:
    """Block the users' deletion until this transaction ends; return False if one is deleted.

    FOR KEY SHARE does not conflict with itself, so concurrent orders do not wait on each other.
    """
    locked_ids = db.session.scalars(LOCK_USERS, {"user_ids": user_ids})
    return set(locked_ids) == set(user_ids)


def lock_acting_user(user_id: UUID) -> None:
    """Lock as `lock_users` does, raising 401 if the user was deleted during their request."""
    if not lock_users(user_id):
        raise UnauthorizedError(f"user {user_id} was deleted")


def lock_current_user(user: User, *, for_deletion: bool = False) -> None:
    """Lock `user` for a change and reload it, raising 401 if it was deleted or signed out."""
    statement = (
        select(User)
        .where(User.id == user.id, User.token_version == user.token_version)
        .with_for_update(key_share=not for_deletion)
        .execution_options(populate_existing=True)
    )
    if db.session.scalar(statement) is None:
        raise UnauthorizedError(f"the session of user {user.id} ended during the request")
