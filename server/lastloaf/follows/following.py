from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert

from lastloaf.accounts.locks import lock_acting_user
from lastloaf.accounts.models import User
from lastloaf.api.pagination import Page, paginate
from lastloaf.database import db
from lastloaf.follows.models import Follow
from lastloaf.stores.models import Store


def is_following(user: User, store: Store) -> bool:
    return db.session.get(Follow, {"store_id": store.id, "user_id": user.id}) is not None


def follow_store(user: User, store: Store) -> None:
    lock_acting_user(user.id)
    db.session.execute(
        insert(Follow).values(store_id=store.id, user_id=user.id).on_conflict_do_nothing()
    )
    db.session.commit()


def unfollow_store(user: User, store: Store) -> None:
    db.session.execute(delete(Follow).where(Follow.store_id == store.id, Follow.user_id == user.id))
    db.session.commit()


def select_followed_store_ids(user: User) -> Select[UUID]:
    return select(Follow.store_id).where(Follow.user_id == user.id)


def list_followed_stores(user: User, cursor: str | None, limit: int) -> Page[Store]:
    statement = (
        select(Store).join(Follow).where(Follow.user_id == user.id, Store.owner_id.is_not(None))
    )
    return paginate(statement, [Follow.created_at, Follow.store_id], cursor, limit, descending=True)
