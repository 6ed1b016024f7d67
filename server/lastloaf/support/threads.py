"""Opening, answering and closing support threads."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from lastloaf.accounts.locks import lock_acting_user, lock_users
from lastloaf.accounts.models import User
from lastloaf.accounts.users import list_agent_ids
from lastloaf.database import db, get_current_time
from lastloaf.errors import NotFoundError
from lastloaf.notifications.events import emit_thread_update
from lastloaf.notifications.models import NotificationKind
from lastloaf.notifications.outbox import add_notifications
from lastloaf.orders.queries import get_participant_order
from lastloaf.support.models import AuthorRole, SupportMessage, SupportThread, ThreadStatus
from lastloaf.support.queries import get_thread


def start_thread(user: User, body: str, order_id: UUID | None) -> SupportThread:
    """Send `body` in a new thread, or in the user's existing thread about `order_id`."""
    if order_id:
        get_participant_order(order_id, user)
    lock_acting_user(user.id)
    thread = upsert_thread(user.id, order_id)
    add_message(thread, AuthorRole.USER, user.id, body)
    db.session.commit()
    return get_thread(thread.id, user)


def send_message(thread: SupportThread, author: User, body: str) -> SupportMessage:
    lock_acting_user(author.id)
    role = AuthorRole.USER if author.id == thread.user_id else AuthorRole.AGENT
    message = add_message(thread, role, author.id, body)
    db.session.commit()
    return message


def close_thread(thread: SupportThread) -> SupportThread:
    change_status(thread, ThreadStatus.CLOSED)
    emit_thread_update(thread.id, [thread.user_id, *list_agent_ids()])
    db.session.commit()
    return thread


def upsert_thread(user_id: UUID | None, order_id: UUID | None) -> SupportThread:
    """Return the user's thread about the order. A NULL id never conflicts, so it starts one."""
    statement = (
        insert(SupportThread)
        .values(user_id=user_id, order_id=order_id)
        .on_conflict_do_update(
            index_elements=[SupportThread.order_id, SupportThread.user_id],
            set_={"status": ThreadStatus.OPEN},
        )
    )
    return db.session.scalars(statement.returning(SupportThread)).one()


def add_message(
    thread: SupportThread, author_role: AuthorRole, author_id: UUID | None, body: str
) -> SupportMessage:
    """Append a message and notify the other side. The caller commits."""
    is_reply = author_role is AuthorRole.AGENT
    change_status(thread, ThreadStatus.ANSWERED if is_reply else ThreadStatus.OPEN)
    message = SupportMessage(
        thread_id=thread.id, author_id=author_id, author_role=author_role, body=body
    )
    db.session.add(message)

    agent_ids = list_agent_ids()
    recipient_ids = {thread.user_id} if is_reply else set(agent_ids) - {author_id}
    data = {"is_agent": not is_reply}
    add_notifications(recipient_ids, NotificationKind.SUPPORT_MESSAGE, thread.id, data)
    emit_thread_update(thread.id, [thread.user_id, *agent_ids])
    return message


def change_status(thread: SupportThread, status: ThreadStatus) -> None:
    # The user's row is locked before the thread's, in the same order as account deletion.
    lock_users(thread.user_id)
    statement = (
        update(SupportThread)
        .where(SupportThread.id == thread.id)
        .values(status=status, updated_at=get_current_time())
    )
    if db.session.scalar(statement.returning(SupportThread.id)) is None:
        raise NotFoundError(f"support thread {thread.id} was deleted with its user")
