"""Refunds made by support agents and operators."""

from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required, role_required
from lastloaf.accounts.models import Role
from lastloaf.api.openapi import Blueprint
from lastloaf.orders import queries, refunds
from lastloaf.orders.models import Order
from lastloaf.orders.request_schemas import MissingItemsSchema, OrderReasonSchema
from lastloaf.orders.schemas import OrderSchema, SupportOrderSchema
from lastloaf.payments.models import RefundActor

blueprint = Blueprint("order_refunds", __name__)


@blueprint.post("/orders/<uuid:order_id>/refund")
@role_required(Role.SUPPORT)
@blueprint.arguments(OrderReasonSchema, as_kwargs=True)
@blueprint.response(200, SupportOrderSchema)
def refund_order(order_id: UUID, reason: str) -> Order:
    """Refund all that is not yet refunded, including the amount of a failed refund."""
    return refunds.refund_by_support(queries.get_order(order_id), reason)


@blueprint.post("/orders/<uuid:order_id>/resend-refund")
@role_required(Role.SUPPORT)
@blueprint.response(200, SupportOrderSchema)
def resend_refund(order_id: UUID) -> Order:
    """Refund `owedCents`, the amount of the order's failed refunds, without changing its status."""
    return refunds.resend_failed_refunds(queries.get_order(order_id))


@blueprint.post("/orders/<uuid:order_id>/missing-items")
@login_required
@blueprint.arguments(MissingItemsSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def report_missing_items(order_id: UUID, items: list[refunds.MissingItem]) -> Order:
    """Refund some units: the operator before collection, or an agent at any time."""
    user = get_current_user()
    if user.has_role(Role.SUPPORT):
        order, actor = queries.get_order(order_id), RefundActor.SUPPORT
    else:
        order, actor = queries.get_operator_order(order_id, user), RefundActor.OPERATOR
    return refunds.refund_missing_items(order, items, actor)
