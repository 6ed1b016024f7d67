from typing import Any
from urllib.parse import urlencode

from flask import Response

from lastloaf.accounts import email_links, password_accounts, schemas, users
from lastloaf.accounts.authentication import get_current_user, get_token_claims, login_required
from lastloaf.accounts.models import User
from lastloaf.accounts.rate_limits import limit_per_account, limit_per_email
from lastloaf.accounts.tokens import UserSession, create_token
from lastloaf.api.openapi import Blueprint
from lastloaf.api.pagination import Page, build_page_schema
from lastloaf.config import get_config
from lastloaf.emails.pages import (
    HTML_RESPONSE,
    build_app_url,
    render_invalid_link_page,
    render_link_page,
)
from lastloaf.extensions import limiter
from lastloaf.languages import Language

blueprint = Blueprint("accounts", __name__)


@blueprint.post("/auth/register")
@limit_per_email("5/minute", per_address="20/minute;200/hour")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.RegistrationSchema, as_kwargs=True)
@blueprint.response(201, schemas.SessionSchema)
def register_user(email: str, password: str, display_name: str, language: Language) -> UserSession:
    """Create an account with a password."""
    return password_accounts.register_user(email, password, display_name, language)


@blueprint.post("/auth/login")
@limit_per_email("10/minute;60/hour", per_address="60/minute")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.LoginSchema, as_kwargs=True)
@blueprint.response(200, schemas.SessionSchema)
def log_in(email: str, password: str) -> UserSession:
    """Exchange an email and a password for a token."""
    return password_accounts.log_in(email, password)


@blueprint.post("/auth/refresh")
@login_required
@blueprint.response(200, schemas.SessionSchema)
def refresh_session() -> UserSession:
    """Return a token with the user's current roles and a new expiry."""
    user = get_current_user()
    return UserSession(create_token(user, get_token_claims().email_link_redeemed_at), user)


@blueprint.post("/auth/email-link")
@limit_per_email("3/minute;10/hour", per_address="20/minute;200/hour")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.EmailLinkRequestSchema, as_kwargs=True)
@blueprint.response(202, schemas.EmailLinkVerifierSchema)
def request_email_link(email: str, language: Language) -> dict[str, str]:
    """Email a sign-in link. The device keeps the verifier, which redemption needs."""
    return {"verifier": email_links.request_email_link(email, language)}


@blueprint.post("/auth/email-link/redeem")
@limiter.limit("60/minute")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.EmailLinkRedemptionSchema, as_kwargs=True)
@blueprint.response(200, schemas.EmailLinkSessionSchema)
def redeem_email_link(code: str, verifier: str) -> UserSession:
    """Sign in with a link's code, creating the account if its address has none."""
    return email_links.redeem_email_link(code, verifier)


@blueprint.get("/links/sign-in")
@blueprint.doc(security=[])
@blueprint.arguments(schemas.SignInPageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, **HTML_RESPONSE)
@blueprint.alt_response(404, **HTML_RESPONSE)
def show_sign_in_page(code: str) -> Response:
    """Show a button that passes the code to the app. Fetching the page does not redeem it."""
    if not code:
        return render_invalid_link_page()
    return render_link_page("sign_in", build_app_url(f"sign-in?{urlencode({'code': code})}"))


@blueprint.get("/me")
@login_required
@blueprint.response(200, schemas.UserSchema)
def get_profile() -> User:
    """Return the signed-in user."""
    return get_current_user()


@blueprint.patch("/me")
@login_required
@blueprint.arguments(schemas.ProfileUpdateSchema)
@blueprint.response(200, schemas.UserSchema)
def update_profile(changes: dict[str, Any]) -> User:
    """Change the signed-in user's name, home point or preferences."""
    return users.update_profile(get_current_user(), changes)


@blueprint.put("/me/password")
@login_required
@limit_per_account("10/minute;60/hour", per_address="60/minute")
@blueprint.arguments(schemas.PasswordChangeSchema, as_kwargs=True)
@blueprint.response(200, schemas.SessionSchema)
def change_password(password: str, current_password: str | None) -> UserSession:
    """Set the password and revoke every other token.

    `currentPassword` is required unless the user has none, or redeemed an email link in the
    last 15 minutes.
    """
    user, claims = get_current_user(), get_token_claims()
    return password_accounts.change_password(user, claims, password, current_password)


@blueprint.get("/social-links")
@blueprint.doc(security=[])
@blueprint.response(200, build_page_schema(schemas.SocialLinkSchema))
def list_social_links() -> Page[dict[str, str]]:
    """List the deployment's social media pages."""
    return Page([{"network": network, "url": url} for network, url in get_config().social_links])
