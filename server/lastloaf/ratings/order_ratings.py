"""Rating a completed order, once."""

from lastloaf.database import db
from lastloaf.errors import ConflictError
from lastloaf.orders.models import Order, OrderStatus
from lastloaf.ratings.models import Rating
from lastloaf.stores.queries import lock_store


def find_stars(order: Order) -> int | None:
    rating = db.session.get(Rating, order.id)
    return rating.stars if rating else None


def rate_order(order: Order, stars: int) -> Rating:
    if order.status is not OrderStatus.COMPLETED:
        raise ConflictError(f"order {order.id} is {order.status}", code="orderNotCompleted")
    # The store's lock serializes both the duplicate check and the totals.
    lock_store(order.store)
    if find_stars(order) is not None:
        raise ConflictError(f"order {order.id} is already rated", code="alreadyRated")

    rating = Rating(order_id=order.id, stars=stars)
    db.session.add(rating)
    order.store.rating_count += 1
    order.store.rating_sum += stars
    db.session.commit()
    return rating
