"""Emailing sign-in links. The code is generated here, so it never passes through Redis."""

import logging
import secrets
from datetime import timedelta
from email.message import EmailMessage
from uuid import UUID

from sqlalchemy import delete

from lastloaf.accounts.models import EmailLink
from lastloaf.accounts.passwords import hash_password
from lastloaf.database import db, get_current_time
from lastloaf.emails.pages import build_page_url
from lastloaf.emails.rendering import Action, Content, build_email
from lastloaf.emails.translations import translate
from lastloaf.gateways import get_gateways
from lastloaf.gateways.email import EmailRejectedError, EmailUnavailableError

logger = logging.getLogger(__name__)

EMAIL_LINK_LIFETIME = timedelta(minutes=15)


def deliver_email_link(link_id: UUID) -> None:
    link = EmailLink.acquire_lease(link_id)
    if link is None:
        return
    code = secrets.token_urlsafe()
    link.update_pending_row(code_hash=hash_password(code))
    try:
        get_gateways().email.send(build_sign_in_email(link, code))
    except EmailUnavailableError as error:
        logger.warning("will retry email link %s: %s", link_id, error)
        link.schedule_retry()
    except EmailRejectedError as error:
        logger.warning("cannot send email link %s: %s", link_id, error)
        link.finish_delivery()
    else:
        link.finish_delivery(expires_at=get_current_time() + EMAIL_LINK_LIFETIME)


def delete_expired_links() -> None:
    db.session.execute(delete(EmailLink).where(EmailLink.expires_at <= get_current_time()))
    db.session.commit()


def build_sign_in_email(link: EmailLink, code: str) -> EmailMessage:
    def translate_part(part: str) -> str:
        minutes = EMAIL_LINK_LIFETIME // timedelta(minutes=1)
        return translate(link.language, f"sign_in.{part}", minutes=minutes)

    content = Content(
        title=translate_part("title"),
        body=translate_part("body"),
        action=Action(translate_part("action"), build_page_url(f"sign-in?code={code}")),
        footnote=translate_part("footnote"),
    )
    return build_email(link.email, link.language, content)
