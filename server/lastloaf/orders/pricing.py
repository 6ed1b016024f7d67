"""Building an order from a cart, with the listings' current prices, stock and windows."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from lastloaf.config import get_config
from lastloaf.currencies import MAX_TOTAL_CENTS, get_minimum_total_cents
from lastloaf.database import db
from lastloaf.errors import ConflictError, InvalidInputError
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import is_on_sale
from lastloaf.orders.amounts import calculate_fee_cents
from lastloaf.orders.models import Order, OrderEvent, OrderItem, OrderStatus

# Quantity by listing id, in the order of the buyer's lines.
Cart = Mapping[UUID, int]


def price_cart(cart: Cart, expected_total_cents: int) -> Order:
    """Return an unsaved order for `cart`, or raise the reason why it cannot be bought."""
    listings = load_listings(cart)
    if len({listing.store_id for listing in listings.values()}) > 1:
        raise InvalidInputError("items are from more than one store", code="mixedStores")
    check_cart_is_current(cart, listings, expected_total_cents)

    order = build_order([(listings[listing_id], quantity) for listing_id, quantity in cart.items()])
    if order.pickup_start >= order.pickup_end:
        raise InvalidInputError(
            "the pickup windows of items do not overlap", code="disjointPickupWindows"
        )
    check_total_is_chargeable(order)
    return order


def load_listings(cart: Cart) -> dict[UUID, Listing]:
    listings = db.session.scalars(
        select(Listing)
        .where(Listing.id.in_(cart), Listing.published_at.is_not(None))
        .options(joinedload(Listing.store))
        .execution_options(populate_existing=True)
    )
    return {listing.id: listing for listing in listings}


def check_cart_is_current(
    cart: Cart, listings: Mapping[UUID, Listing], expected_total_cents: int
) -> None:
    total_cents = sum(listing.price_cents * cart[listing.id] for listing in listings.values())
    is_in_stock = len(listings) == len(cart) and all(
        is_on_sale(listing) and listing.quantity_left >= cart[listing.id]
        for listing in listings.values()
    )
    if not is_in_stock or total_cents != expected_total_cents:
        items = [describe_line(listing_id, listings.get(listing_id)) for listing_id in cart]
        raise ConflictError(
            f"an item is unavailable, or the total {total_cents} differs from "
            f"expectedTotalCents {expected_total_cents}",
            code="cartChanged",
            details={"totalCents": total_cents, "items": items},
        )


def describe_line(listing_id: UUID, listing: Listing | None) -> dict[str, object]:
    return {
        "listingId": str(listing_id),
        "priceCents": listing.price_cents if listing else 0,
        "quantityLeft": listing.quantity_left if listing else 0,
        "isAvailable": listing is not None and is_on_sale(listing),
    }


def check_total_is_chargeable(order: Order) -> None:
    minimum_total_cents = get_minimum_total_cents(order.currency)
    if order.total_cents < minimum_total_cents:
        raise InvalidInputError(
            f"total {order.total_cents} is below the {order.currency} minimum "
            f"{minimum_total_cents}",
            code="totalBelowMinimum",
            details={"minimumTotalCents": minimum_total_cents},
        )
    if order.total_cents > MAX_TOTAL_CENTS:
        raise InvalidInputError(
            f"total {order.total_cents} exceeds {MAX_TOTAL_CENTS}", code="totalAboveMaximum"
        )


def build_order(lines: Sequence[tuple[Listing, int]]) -> Order:
    """Copy `lines` of (listing, quantity), all from one store, into a pendingPayment order."""
    store = lines[0][0].store
    total_cents = sum(listing.price_cents * quantity for listing, quantity in lines)
    order = Order(
        store=store,
        store_name=store.name,
        store_address=store.address,
        store_lat=store.lat,
        store_lng=store.lng,
        time_zone=store.time_zone,
        currency=store.currency,
        total_cents=total_cents,
        fee_cents=calculate_fee_cents(total_cents, get_config().platform_fee_percent),
        pickup_start=max(listing.pickup_start for listing, _ in lines),
        pickup_end=min(listing.pickup_end for listing, _ in lines),
        items=[build_item(position, *line) for position, line in enumerate(lines)],
        timeline=[OrderEvent(status=OrderStatus.PENDING_PAYMENT)],
    )
    order.update_item_totals()
    return order


def build_item(position: int, listing: Listing, quantity: int) -> OrderItem:
    return OrderItem(
        position=position,
        listing_id=listing.id,
        title=listing.title,
        photo_id=listing.cover_photo_id,
        quantity=quantity,
        refunded_quantity=0,
        unit_price_cents=listing.price_cents,
        original_unit_price_cents=listing.original_price_cents,
        allergens=listing.allergens,
        may_contain_allergens=listing.may_contain_allergens,
        diet_tags=listing.diet_tags,
        expiry_date=listing.expiry_date,
        expiry_type=listing.expiry_type,
    )
