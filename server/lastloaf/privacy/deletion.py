"""Account deletion."""

from sqlalchemy import delete

from lastloaf.accounts.models import EmailLink, User
from lastloaf.background import enqueue_after_commit
from lastloaf.database import db
from lastloaf.follows.models import Follow
from lastloaf.listings.erasure import erase_catalog
from lastloaf.listings.tasks import delete_expired_photos
from lastloaf.orders.account_deletion import release_orders
from lastloaf.schedules.models import Schedule
from lastloaf.stores.queries import find_store_by_owner, lock_store
from lastloaf.support.failed_refunds import reset_escalations


def delete_account(user: User) -> None:
    """Delete `user` in one transaction, or raise ConflictError while an order is open.

    Foreign keys cascade to the user's devices, notifications, follows and support messages.
    Without the row, tokens are refused and each API process disconnects the user's sockets.
    """
    # Redemption locks its link and then the user, so the links go first here too.
    db.session.execute(delete(EmailLink).where(EmailLink.email == user.email))
    release_orders(user)
    reset_escalations(user)
    if store := find_store_by_owner(user):
        lock_store(store)
        db.session.execute(delete(Schedule).where(Schedule.store_id == store.id))
        db.session.execute(delete(Follow).where(Follow.store_id == store.id))
    erase_catalog(user)
    db.session.execute(delete(User).where(User.id == user.id))
    enqueue_after_commit(delete_expired_photos)
    db.session.commit()
