"""Registration, login and password changes."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from lastloaf.accounts.locks import lock_current_user
from lastloaf.accounts.models import User
from lastloaf.accounts.passwords import hash_password, verify_password
from lastloaf.accounts.tokens import TokenClaims, UserSession, create_token
from lastloaf.accounts.users import find_user_by_email
from lastloaf.database import db, get_current_time
from lastloaf.errors import ConflictError, InvalidFieldError, UnauthorizedError
from lastloaf.languages import Language
from lastloaf.transactions import end_read_transaction

PASSWORD_RESET_WINDOW = timedelta(minutes=15)


def insert_user(**columns: object) -> User | None:
    """Return the new user, or None if its email already has an account."""
    statement = insert(User).values(**columns).on_conflict_do_nothing(index_elements=[User.email])
    return db.session.scalar(statement.returning(User))


def register_user(email: str, password: str, display_name: str, language: Language) -> UserSession:
    user = insert_user(
        email=email,
        password_hash=hash_password(password),
        display_name=display_name,
        language=language,
    )
    if user is None:
        raise ConflictError("email already has an account", code="emailTaken")
    db.session.commit()
    return UserSession(create_token(user), user)


def log_in(email: str, password: str) -> UserSession:
    user = find_user_by_email(email)
    end_read_transaction()
    is_correct = verify_password(password, user.password_hash if user else None)
    if user is None or not is_correct:
        raise UnauthorizedError("email or password is incorrect", code="invalidCredentials")
    return UserSession(create_token(user), user)


def change_password(
    user: User, claims: TokenClaims, password: str, current_password: str | None
) -> UserSession:
    """Set the password, revoke every token and return a new session for the caller."""
    end_read_transaction()
    if user.has_password and not is_password_reset_allowed(claims):
        check_current_password(user, current_password)
    password_hash = hash_password(password)
    lock_current_user(user)
    user.password_hash = password_hash
    user.token_version += 1
    db.session.commit()
    return UserSession(create_token(user), user)


def is_password_reset_allowed(claims: TokenClaims) -> bool:
    window_start = (get_current_time() - PASSWORD_RESET_WINDOW).timestamp()
    redeemed_at = claims.email_link_redeemed_at
    return redeemed_at is not None and redeemed_at > window_start


def check_current_password(user: User, current_password: str | None) -> None:
    if not current_password:
        raise InvalidFieldError("currentPassword", "required", "currentPassword is required")
    if not verify_password(current_password, user.password_hash):
        message = "currentPassword is incorrect"
        raise InvalidFieldError("currentPassword", "incorrectPassword", message)
