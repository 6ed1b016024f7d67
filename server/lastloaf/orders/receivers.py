"""Reactions to signals from the listings and payments packages, which cannot import orders."""

from uuid import UUID

from lastloaf.database import db
from lastloaf.listings.models import Listing
from lastloaf.listings.signals import allergens_added
from lastloaf.orders.allergens import update_open_orders
from lastloaf.orders.messages import announce_order
from lastloaf.orders.payment_sync import sync_payment_intent
from lastloaf.orders.queries import get_order
from lastloaf.payments.signals import payment_intent_succeeded, refund_status_changed


def connect_order_receivers() -> None:
    allergens_added.connect(handle_allergens_added)
    payment_intent_succeeded.connect(sync_payment_intent)
    refund_status_changed.connect(handle_refund_status_changed)


def handle_allergens_added(listing: Listing, **_: object) -> None:
    update_open_orders(listing)


def handle_refund_status_changed(order_id: UUID) -> None:
    announce_order(get_order(order_id))
    db.session.commit()
