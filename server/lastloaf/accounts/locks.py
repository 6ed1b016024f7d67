"""The user row lock, which is taken before any store, order or listing lock."""

from uuid import UUID

from sqlalchemy import select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.errors import UnauthorizedError


def lock_users(*user_ids: UUID | None) -> bool:
    """Block the users' deletion until this transaction ends; return False if one is deleted.

    FOR KEY SHARE does not conflict with itself, so concurrent orders do not wait on each other.
    """
    statement = select(User.id).where(User.id.in_(user_ids)).order_by(User.id)
    locked_ids = db.session.scalars(statement.with_for_update(read=True, key_share=True))
    return set(locked_ids) == set(user_ids)


def lock_current_user(user: User, *, for_deletion: bool = False) -> None:
    """Lock and reload `user`, raising 401 if it was deleted or its tokens were revoked."""
    statement = (
        select(User)
        .where(User.id == user.id, User.token_version == user.token_version)
        .with_for_update(key_share=not for_deletion)
        .execution_options(populate_existing=True)
    )
    if db.session.scalar(statement) is None:
        raise UnauthorizedError(f"the session of user {user.id} ended during the request")
