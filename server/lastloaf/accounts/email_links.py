"""Requesting and redeeming sign-in links."""

import secrets
from hashlib import sha256

from sqlalchemy import delete, select

from lastloaf.accounts.email_link_delivery import EMAIL_LINK_LIFETIME
from lastloaf.accounts.models import MAX_DISPLAY_NAME_LENGTH, EmailLink, User
from lastloaf.accounts.password_accounts import insert_user
from lastloaf.accounts.passwords import verify_password
from lastloaf.accounts.tasks import send_email_link
from lastloaf.accounts.tokens import UserSession, create_token
from lastloaf.database import db, get_current_time
from lastloaf.errors import UnauthorizedError
from lastloaf.languages import Language
from lastloaf.transactions import end_read_transaction


def request_email_link(email: str, language: Language) -> str:
    """Return the verifier for a new link. No user is read, so timing reveals no account."""
    verifier = secrets.token_urlsafe()
    link = EmailLink(
        email=email,
        language=language,
        verifier_digest=digest_verifier(verifier),
        expires_at=get_current_time() + EMAIL_LINK_LIFETIME,
    )
    link.add_and_enqueue(send_email_link)
    db.session.commit()
    return verifier


def redeem_email_link(code: str, verifier: str) -> UserSession:
    now = get_current_time()
    link = db.session.scalar(
        select(EmailLink).where(
            EmailLink.verifier_digest == digest_verifier(verifier), EmailLink.expires_at > now
        )
    )
    end_read_transaction()
    if link is None or not verify_password(code, link.code_hash) or not consume_link(link):
        message = "code is expired, already redeemed or not for this verifier"
        raise UnauthorizedError(message, code="invalidEmailLink")

    new_user = insert_user(
        email=link.email,
        email_verified_at=now,
        display_name=link.email.partition("@")[0][:MAX_DISPLAY_NAME_LENGTH],
        language=link.language,
    )
    user = new_user or verify_existing_user(link.email)
    db.session.commit()
    token = create_token(user, email_link_redeemed_at=int(now.timestamp()))
    return UserSession(token, user, is_new_user=new_user is not None)


def consume_link(link: EmailLink) -> bool:
    """Delete `link`, returning False if a concurrent redemption did so first."""
    statement = delete(EmailLink).where(EmailLink.id == link.id).returning(EmailLink.id)
    return db.session.scalar(statement) is not None


def verify_existing_user(email: str) -> User:
    statement = select(User).where(User.email == email).with_for_update(key_share=True)
    user = db.session.scalar(statement)
    if user is None:
        raise UnauthorizedError("account was deleted during redemption", code="invalidEmailLink")
    if user.email_verified_at is None:
        # Anyone could have registered this address, so their password and tokens stop working.
        user.email_verified_at = get_current_time()
        user.password_hash = None
        user.token_version += 1
    return user


def digest_verifier(verifier: str) -> str:
    return sha256(verifier.encode()).hexdigest()
