from typing import Any

from lastloaf.accounts.models import User
from lastloaf.follows.following import follow_store
from lastloaf.stores.models import Store
from tests.accounts.factories import create_user


def create_follower(*stores: Store, **user_columns: Any) -> User:
    user = create_user(**user_columns)
    for store in stores:
        follow_store(user, store)
    return user
