from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.api.openapi import Blueprint
from lastloaf.orders.queries import get_buyer_order
from lastloaf.ratings import order_ratings
from lastloaf.ratings.models import Rating
from lastloaf.ratings.schemas import RateOrderSchema, RatingSchema

blueprint = Blueprint("ratings", __name__)


@blueprint.get("/orders/<uuid:order_id>/rating")
@login_required
@blueprint.response(200, RatingSchema)
def get_rating(order_id: UUID) -> dict[str, int | None]:
    """Get the buyer's rating of an order; `stars` is null until they rate it."""
    return {"stars": order_ratings.find_stars(get_buyer_order(order_id, get_current_user()))}


@blueprint.post("/orders/<uuid:order_id>/rating")
@login_required
@blueprint.arguments(RateOrderSchema, as_kwargs=True)
@blueprint.response(201, RatingSchema)
def rate_order(order_id: UUID, stars: int) -> Rating:
    """Rate a completed order, once."""
    return order_ratings.rate_order(get_buyer_order(order_id, get_current_user()), stars)
