"""Signed links that turn off listing alert emails. They do not expire, as old emails hold them."""

from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import update

from lastloaf.accounts.models import User
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.emails.pages import build_page_url


def build_unsubscribe_url(user: User) -> str:
    return build_page_url(f"unsubscribe?token={create_serializer().dumps(str(user.id))}")


def parse_unsubscribe_token(token: str) -> UUID | None:
    try:
        return UUID(create_serializer().loads(token))
    except BadData:
        return None


def disable_alert_emails(user_id: UUID) -> None:
    db.session.execute(update(User).where(User.id == user_id).values(alert_emails_enabled=False))
    db.session.commit()


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_config().secret_key, salt="unsubscribe")
