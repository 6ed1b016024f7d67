"""Payout onboarding, whose completion activates a store."""

from sqlalchemy import select

from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.errors import ConflictError
from lastloaf.gateways import get_gateways
from lastloaf.notifications.events import emit_store_update
from lastloaf.stores.lifecycle import activate_store, deactivate_store
from lastloaf.stores.models import Store, StoreStatus
from lastloaf.stores.queries import lock_store_for_editing
from lastloaf.transactions import end_read_transaction

RETURN_PATH = "/payouts/return"
REFRESH_PATH = "/payouts/refresh"


def create_onboarding_link(store: Store, contact_email: str) -> str:
    end_read_transaction()
    payout_account_id = store.payout_account_id or create_payout_account(store, contact_email)
    public_url = get_config().public_url
    return get_gateways().payment.create_onboarding_link(
        payout_account_id,
        return_url=public_url + RETURN_PATH,
        refresh_url=public_url + REFRESH_PATH,
    )


def create_payout_account(store: Store, contact_email: str) -> str:
    """Give the store a payout account. Of two concurrent requests, the first one's is kept."""
    country_code = store.country_code
    new_account_id = get_gateways().payment.create_payout_account(
        email=contact_email, display_name=store.name, country_code=country_code
    )
    lock_store_for_editing(store)
    if store.country_code != country_code:
        raise ConflictError(f"countryCode changed from {country_code} to {store.country_code}")
    payout_account_id = store.payout_account_id or new_account_id
    store.payout_account_id = payout_account_id
    db.session.commit()
    return payout_account_id


def sync_payouts(store: Store) -> None:
    """Make the store active while its payout account is ready, and a draft while it is not."""
    end_read_transaction()
    if store.status is StoreStatus.SUSPENDED or store.payout_account_id is None:
        return
    is_ready = get_gateways().payment.is_payout_account_ready(store.payout_account_id)
    has_changed = activate_store(store) if is_ready else deactivate_store(store)
    if has_changed:
        emit_store_update(store.id, store.owner_id)
    db.session.commit()


def sync_payout_account(payout_account_id: str) -> None:
    if store := db.session.scalar(
        select(Store).where(Store.payout_account_id == payout_account_id)
    ):
        sync_payouts(store)
