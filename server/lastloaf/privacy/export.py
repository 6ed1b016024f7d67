"""Collect all the data that the service holds about a user."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import Select, or_, select

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.follows.models import Follow
from lastloaf.listings.models import Listing
from lastloaf.notifications.models import Device, Notification
from lastloaf.orders.models import Order
from lastloaf.orders.queries import select_orders
from lastloaf.ratings.models import Rating
from lastloaf.schedules.models import Schedule
from lastloaf.stores.models import Store
from lastloaf.stores.queries import find_store_by_owner
from lastloaf.support.models import SupportMessage, SupportThread

RowT = TypeVar("RowT")


def collect_user_data(user: User) -> dict[str, object]:
    return {
        "exported_at": get_current_time(),
        "user": user,
        **collect_buyer_data(user),
        **collect_operator_data(user),
        **collect_communication_data(user),
    }


def collect_buyer_data(user: User) -> dict[str, object]:
    is_buyer = Order.buyer_id == user.id
    follows = (
        select(Follow.store_id, Store.name.label("store_name"), Follow.created_at)
        .join(Store)
        .where(Follow.user_id == user.id)
    )
    return {
        "orders": list_rows(select_orders().where(is_buyer).order_by(Order.created_at)),
        "ratings": list_rows(select(Rating).join(Order).where(is_buyer)),
        "follows": db.session.execute(follows).mappings().all(),
    }


def collect_operator_data(user: User) -> dict[str, object]:
    store = find_store_by_owner(user)
    if store is None:
        return {"store": None, "listings": [], "schedules": []}
    listings = select(Listing).where(Listing.store_id == store.id).order_by(Listing.pickup_start)
    return {
        "store": store,
        "listings": list_rows(listings),
        "schedules": list_rows(select(Schedule).where(Schedule.store_id == store.id)),
    }


def collect_communication_data(user: User) -> dict[str, object]:
    threads = list_rows(select(SupportThread).where(SupportThread.user_id == user.id))
    is_in_own_thread = SupportMessage.thread_id.in_([thread.id for thread in threads])
    messages = select(SupportMessage).where(
        or_(is_in_own_thread, SupportMessage.author_id == user.id)
    )
    notifications = select(Notification).where(Notification.user_id == user.id)
    return {
        "support_threads": threads,
        "support_messages": list_rows(messages.order_by(SupportMessage.sequence_number)),
        "notifications": list_rows(notifications.order_by(Notification.created_at)),
        "devices": list_rows(select(Device).where(Device.user_id == user.id)),
    }


def list_rows(statement: Select[RowT]) -> Sequence[RowT]:
    return db.session.scalars(statement).all()
