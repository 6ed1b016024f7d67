"""Every signal and its receiver. A signal lets a package notify one that it cannot import."""

from lastloaf.follows.outbox import add_offer_alert
from lastloaf.listings.editing import copy_store_fields
from lastloaf.listings.signals import allergens_added, listing_deleted, offer_announced
from lastloaf.orders.allergens import update_open_orders
from lastloaf.orders.payment_sync import sync_payment_intent
from lastloaf.orders.refunds import announce_refund_status
from lastloaf.payments.signals import payment_intent_succeeded, refund_status_changed
from lastloaf.schedules.editing import delete_listing_schedules
from lastloaf.stores.signals import store_updated


def connect_signal_receivers() -> None:
    store_updated.connect(copy_store_fields)
    offer_announced.connect(add_offer_alert)
    allergens_added.connect(update_open_orders)
    listing_deleted.connect(delete_listing_schedules)
    payment_intent_succeeded.connect(sync_payment_intent)
    refund_status_changed.connect(announce_refund_status)
