"""Changes of a store's status. The caller commits."""

from lastloaf.stores.models import Store, StoreStatus
from lastloaf.stores.queries import lock_store


def activate_store(store: Store) -> bool:
    """Activate a draft store and return whether it changed. A suspended store stays suspended."""
    lock_store(store)
    if store.status is not StoreStatus.DRAFT:
        return False
    store.status = StoreStatus.ACTIVE
    return True


def deactivate_store(store: Store) -> bool:
    """Make an active store a draft and return whether it changed. Open orders continue."""
    lock_store(store)
    if store.status is not StoreStatus.ACTIVE:
        return False
    store.status = StoreStatus.DRAFT
    return True


def suspend_store(store: Store) -> None:
    """Hide the store's offers and stop its schedules. Open orders continue."""
    lock_store(store)
    store.status = StoreStatus.SUSPENDED


def lift_suspension(store: Store) -> None:
    """Make a suspended store a draft, which its payout account then activates."""
    lock_store(store)
    if store.status is StoreStatus.SUSPENDED:
        store.status = StoreStatus.DRAFT


def anonymize_store(store: Store) -> None:
    """Take the store offline and remove what identifies its owner."""
    suspend_store(store)
    store.owner = None
    store.address = store.phone = store.pickup_instructions = ""
