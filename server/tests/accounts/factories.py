from typing import Any
from uuid import uuid4

from lastloaf.accounts.models import Role, User
from lastloaf.accounts.passwords import hash_password
from lastloaf.accounts.tokens import create_token
from lastloaf.database import db


def create_user(password: str | None = None, **columns: Any) -> User:
    defaults = {
        "email": f"user-{uuid4().hex}@example.com",
        "display_name": "Test User",
        "password_hash": password and hash_password(password),
    }
    user = User(**defaults | columns)
    db.session.add(user)
    db.session.commit()
    return user


def create_agent(**columns: Any) -> User:
    return create_user(roles=[Role.BUYER, Role.SUPPORT], **columns)


def build_auth_headers(user: User) -> dict[str, str]:
    return {"Authorization": f"Bearer {create_token(user)}"}
