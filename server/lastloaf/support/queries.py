"""Reading threads, and the agents' order lookup. Another user's thread is reported as absent."""

import re
from uuid import UUID

from sqlalchemy import select

from lastloaf.accounts.models import Role, User, normalize_email
from lastloaf.api.pagination import Page, paginate
from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.orders.models import Order
from lastloaf.orders.queries import select_orders
from lastloaf.support.models import SupportMessage, SupportThread, ThreadStatus

THREAD_SORT_COLUMNS = (SupportThread.updated_at, SupportThread.id)
ORDER_NUMBER_PATTERN = re.compile(r"#?([0-9]{1,18})")


def get_thread(thread_id: UUID, reader: User) -> SupportThread:
    thread = db.session.get(SupportThread, thread_id, populate_existing=True)
    if thread is None or not (thread.user_id == reader.id or reader.has_role(Role.SUPPORT)):
        raise NotFoundError(f"support thread {thread_id} does not exist")
    return thread


def list_user_threads(
    user: User, order_id: UUID | None, cursor: str | None, limit: int
) -> Page[SupportThread]:
    statement = select(SupportThread).where(SupportThread.user_id == user.id)
    if order_id:
        statement = statement.where(SupportThread.order_id == order_id)
    return paginate(statement, THREAD_SORT_COLUMNS, cursor, limit, descending=True)


def list_inbox_threads(status: ThreadStatus, cursor: str | None, limit: int) -> Page[SupportThread]:
    """List open threads by longest wait, and the others by latest activity."""
    statement = select(SupportThread).where(SupportThread.status == status)
    descending = status is not ThreadStatus.OPEN
    return paginate(statement, THREAD_SORT_COLUMNS, cursor, limit, descending=descending)


def list_messages(thread: SupportThread, cursor: str | None, limit: int) -> Page[SupportMessage]:
    statement = select(SupportMessage).where(SupportMessage.thread_id == thread.id)
    return paginate(statement, [SupportMessage.sequence_number], cursor, limit, descending=True)


def search_orders(query: str, cursor: str | None, limit: int) -> Page[Order]:
    """List the order whose number is `query`, or the orders of the buyer whose email it is."""
    if number_match := ORDER_NUMBER_PATTERN.fullmatch("".join(query.split())):
        condition = Order.number == int(number_match[1])
    else:
        buyer_id = select(User.id).where(User.email == normalize_email(query)).scalar_subquery()
        condition = Order.buyer_id == buyer_id
    statement = select_orders().where(condition)
    return paginate(statement, [Order.created_at, Order.id], cursor, limit, descending=True)
