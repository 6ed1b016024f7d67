from uuid import UUID

from lastloaf.accounts.authentication import get_current_user, login_required, role_required
from lastloaf.accounts.models import Role
from lastloaf.accounts.rate_limits import limit_per_account
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, PageQuerySchema, build_page_schema
from lastloaf.orders.models import Order
from lastloaf.orders.queries import get_order
from lastloaf.orders.schemas import SupportOrderSchema
from lastloaf.support import queries, schemas, threads
from lastloaf.support.models import SupportMessage, SupportThread, ThreadStatus

blueprint = Blueprint("support", __name__, url_prefix="/support")


@blueprint.get("/threads")
@login_required
@blueprint.arguments(schemas.ThreadsQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(schemas.ThreadSchema))
def list_threads(order_id: UUID | None, cursor: str | None, limit: int) -> Page[SupportThread]:
    """List the user's threads, latest activity first."""
    return queries.list_user_threads(get_current_user(), order_id, cursor, limit)


@blueprint.post("/threads")
@login_required
@limit_per_account("10/minute;60/hour", per_address="100/minute")
@blueprint.arguments(schemas.NewThreadSchema, as_kwargs=True)
@blueprint.response(201, schemas.ThreadSchema)
def start_thread(body: str, order_id: UUID | None) -> SupportThread:
    """Send a first message. An order that the user already has a thread about reuses it."""
    return threads.start_thread(get_current_user(), body, order_id)


@blueprint.get("/threads/<uuid:thread_id>")
@login_required
@blueprint.response(200, schemas.ThreadSchema)
def get_thread(thread_id: UUID) -> SupportThread:
    """Return a thread to its user or to an agent."""
    return queries.get_thread(thread_id, get_current_user())


@blueprint.get("/threads/<uuid:thread_id>/messages")
@login_required
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(schemas.MessageSchema))
def list_messages(thread_id: UUID, cursor: str | None, limit: int) -> Page[SupportMessage]:
    """List a thread's messages, newest first."""
    return queries.list_messages(queries.get_thread(thread_id, get_current_user()), cursor, limit)


@blueprint.post("/threads/<uuid:thread_id>/messages")
@login_required
@limit_per_account("30/minute", per_address="300/minute")
@blueprint.arguments(schemas.NewMessageSchema, as_kwargs=True)
@blueprint.response(201, schemas.MessageSchema)
def send_message(thread_id: UUID, body: str) -> SupportMessage:
    """Add a message. The user's reopens the thread, and an agent's marks it answered."""
    author = get_current_user()
    return threads.send_message(queries.get_thread(thread_id, author), author, body)


@blueprint.post("/threads/<uuid:thread_id>/close")
@role_required(Role.SUPPORT)
@blueprint.response(200, schemas.ThreadSchema)
def close_thread(thread_id: UUID) -> SupportThread:
    """Close a thread until its next message."""
    return threads.close_thread(queries.get_thread(thread_id, get_current_user()))


@blueprint.get("/inbox")
@role_required(Role.SUPPORT)
@blueprint.arguments(schemas.InboxQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(schemas.ThreadSchema))
def list_inbox_threads(status: ThreadStatus, cursor: str | None, limit: int) -> Page[SupportThread]:
    """List open threads by longest wait, and answered or closed ones by latest activity."""
    return queries.list_inbox_threads(status, cursor, limit)


@blueprint.get("/orders")
@role_required(Role.SUPPORT)
@blueprint.arguments(schemas.OrderLookupQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, build_page_schema(SupportOrderSchema))
def search_orders(query: str, cursor: str | None, limit: int) -> Page[Order]:
    """Find orders by order number or by the buyer's email, newest first."""
    return queries.search_orders(query, cursor, limit)


@blueprint.get("/orders/<uuid:order_id>")
@role_required(Role.SUPPORT)
@blueprint.response(200, SupportOrderSchema)
def get_support_order(order_id: UUID) -> Order:
    """Return any order with its buyer, timeline and refunds."""
    return get_order(order_id)
