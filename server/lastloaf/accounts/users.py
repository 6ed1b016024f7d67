"""Finding users and changing their profiles."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from lastloaf.accounts.locks import lock_current_user
from lastloaf.accounts.models import Role, User, normalize_email
from lastloaf.database import db


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def list_agent_ids() -> list[UUID]:
    return list(db.session.scalars(select(User.id).where(User.roles.contains([Role.SUPPORT]))))


def update_profile(user: User, changes: Mapping[str, object]) -> User:
    lock_current_user(user)
    for name, value in changes.items():
        setattr(user, name, value)
    db.session.commit()
    return user
