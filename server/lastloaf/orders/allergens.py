"""Carrying allergens that a store declares after checkout over to its open orders.

A listing edit and a payment both hold the listing's row lock here. Whichever commits second sees
the other, so an order that is paid during the edit still receives the allergen.
"""

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from lastloaf.database import db
from lastloaf.listings.models import Listing
from lastloaf.notifications.models import NotificationKind
from lastloaf.orders.messages import announce_order, notify_buyer
from lastloaf.orders.models import OPEN_STATUSES, Order, OrderItem


def update_open_orders(listing: Listing, **kwargs: object) -> None:
    """Add the allergens of the locked `listing` to every open order that contains it."""
    items = db.session.scalars(
        select(OrderItem)
        .join(OrderItem.order)
        .options(contains_eager(OrderItem.order))
        .where(OrderItem.listing_id == listing.id, Order.status.in_(OPEN_STATUSES))
        .order_by(OrderItem.order_id)
    ).all()
    for item in items:
        add_listing_allergens(item, listing)


def refresh_order_allergens(order: Order) -> None:
    """Add the allergens that were declared between checkout and payment."""
    listings = db.session.scalars(
        select(Listing)
        .where(Listing.id.in_(order.listing_quantities))
        .execution_options(populate_existing=True)
    )
    listings_by_id = {listing.id: listing for listing in listings}
    for item in order.items:
        add_listing_allergens(item, listings_by_id[item.listing_id])


def add_listing_allergens(item: OrderItem, listing: Listing) -> None:
    """Merge the listing's allergens into `item` and notify the buyer. None is ever removed."""
    known_contained = set(item.allergens or ())
    known_traces = set(item.may_contain_allergens)
    contained = known_contained.union(listing.allergens or ())
    traces = known_traces.union(listing.may_contain_allergens) - contained
    added_allergens = sorted((contained - known_contained) | (traces - known_traces))
    if not added_allergens:
        return

    if contained:
        item.allergens = sorted(contained)
    item.may_contain_allergens = sorted(traces)
    item.added_allergens = sorted({*item.added_allergens, *added_allergens})
    notify_buyer(
        item.order,
        NotificationKind.ALLERGEN_UPDATE,
        listing_title=item.title,
        allergens=added_allergens,
    )
    announce_order(item.order)
