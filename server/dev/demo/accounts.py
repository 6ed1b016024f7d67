"""Demo accounts."""

from functools import cache

from dev.demo.client import ApiClient
from dev.demo.data import ACCOUNTS, PLACES, Json
from lastloaf.accounts.models import Role, User
from lastloaf.accounts.passwords import hash_password
from lastloaf.accounts.users import find_user_by_email
from lastloaf.database import db, get_current_time
from lastloaf.geo.points import Point


@cache
def get_password_hash() -> str:
    return hash_password(ACCOUNTS["password"])


def sign_in(account: Json, role: Role = Role.BUYER) -> ApiClient:
    """Return a client for `account`, first creating its user with `role` if it is absent."""
    user = find_user_by_email(account["email"])
    if user is None:
        user = User(
            email=account["email"],
            display_name=account["displayName"],
            password_hash=get_password_hash(),
            roles=sorted({Role.BUYER, role}),
            home_point=Point(**PLACES[0]["point"]),
            # The first email link to an unverified address would clear the password.
            email_verified_at=get_current_time(),
        )
        db.session.add(user)
        db.session.commit()
    return ApiClient(user)
