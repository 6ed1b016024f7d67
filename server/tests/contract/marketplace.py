"""One user of each kind, and one of each resource that a route can name."""

from dataclasses import dataclass
from enum import StrEnum, auto

from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import create_token
from lastloaf.listings.models import Listing
from lastloaf.notifications.models import Notification
from lastloaf.orders.models import Order
from lastloaf.privacy.deletion import delete_account
from lastloaf.schedules.models import Schedule
from lastloaf.stores.models import Store
from lastloaf.support.models import SupportThread
from lastloaf.support.threads import start_thread
from tests.accounts.factories import create_agent, create_user
from tests.listings.factories import create_listing_with_photo
from tests.notifications.factories import create_notification
from tests.orders.factories import create_paid_order
from tests.schedules.factories import create_schedule
from tests.stores.factories import create_store


class Actor(StrEnum):
    ANONYMOUS = auto()
    DELETED_USER = auto()
    OTHER_BUYER = auto()
    OTHER_OPERATOR = auto()
    BUYER = auto()
    OPERATOR = auto()
    SUPPORT = auto()


@dataclass(frozen=True)
class Marketplace:
    """BUYER has paid for `order` at OPERATOR's `store`, and has written `thread` about it."""

    users: dict[Actor, User]
    deleted_user_token: str
    store: Store
    other_store: Store
    listing: Listing
    schedule: Schedule
    order: Order
    thread: SupportThread
    notification: Notification

    def get_token(self, actor: Actor) -> str | None:
        if actor is Actor.ANONYMOUS:
            return None
        if actor is Actor.DELETED_USER:
            return self.deleted_user_token
        return create_token(self.users[actor])

    def build_headers(self, actor: Actor) -> dict[str, str]:
        token = self.get_token(actor)
        return {"Authorization": f"Bearer {token}"} if token else {}


def create_marketplace() -> Marketplace:
    store, other_store = create_store(), create_store()
    listing = create_listing_with_photo(store)
    order = create_paid_order(listing, quantity=2, buyer=create_user(display_name="Wilhelmina"))
    deleted_user = create_agent()
    deleted_user_token = create_token(deleted_user)
    delete_account(deleted_user)
    return Marketplace(
        users={
            Actor.BUYER: order.buyer,
            Actor.OTHER_BUYER: create_user(),
            Actor.OPERATOR: store.owner,
            Actor.OTHER_OPERATOR: other_store.owner,
            Actor.SUPPORT: create_agent(),
        },
        deleted_user_token=deleted_user_token,
        store=store,
        other_store=other_store,
        listing=listing,
        schedule=create_schedule(listing),
        order=order,
        thread=start_thread(order.buyer, "Where is the entrance?", order.id),
        notification=create_notification(order.buyer),
    )
