from uuid import UUID

from sqlalchemy import select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.stores.models import Store


def get_store(store_id: UUID) -> Store:
    store = db.session.get(Store, store_id)
    if store is None or store.owner_id is None:
        raise NotFoundError(f"store {store_id} does not exist")
    return store


def get_owned_store(store_id: UUID, owner: User) -> Store:
    store = get_store(store_id)
    if store.owner_id != owner.id:
        raise NotFoundError(f"store {store_id} does not exist")
    return store


def find_store_by_owner(owner: User) -> Store | None:
    return db.session.scalar(select(Store).where(Store.owner_id == owner.id))


def lock_store(store: Store) -> None:
    """Reload `store` under FOR NO KEY UPDATE, which does not block rows that reference it."""
    db.session.flush()
    db.session.refresh(store, with_for_update={"key_share": True})


def lock_store_for_editing(store: Store) -> None:
    """Lock `store`, raising NotFoundError if its owner's account was deleted meanwhile."""
    lock_store(store)
    if store.owner_id is None:
        raise NotFoundError(f"store {store.id} does not exist")
