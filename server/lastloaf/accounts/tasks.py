from uuid import UUID

from celery import shared_task

from lastloaf.accounts.email_link_delivery import delete_expired_links, deliver_email_link
from lastloaf.accounts.models import EmailLink


@shared_task
def send_email_link(link_id: str) -> None:
    deliver_email_link(UUID(link_id))


@shared_task
def resend_email_links() -> None:
    delete_expired_links()
    EmailLink.enqueue_due_rows(send_email_link)
