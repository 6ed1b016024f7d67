"""Route decorators that read the bearer token's user from the database on each request."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar, cast

from flask import g, request

from lastloaf.accounts.models import Role, User
from lastloaf.accounts.tokens import TokenClaims, check_token_version, decode_token, get_token_user
from lastloaf.errors import ForbiddenError, UnauthorizedError

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def login_required(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    @wraps(view)
    def authenticate_request(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        claims = decode_bearer_token()
        g.current_user = get_token_user(claims.user_id, claims.token_version)
        g.token_claims = claims
        return view(*args, **kwargs)

    return authenticate_request


def token_required(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    """A cheaper `login_required` for a `without_transaction` view that does not read the user."""

    @wraps(view)
    def authenticate_request(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
        claims = decode_bearer_token()
        check_token_version(claims.user_id, claims.token_version)
        g.token_claims = claims
        return view(*args, **kwargs)

    return authenticate_request


def role_required(
    role: Role,
) -> Callable[[Callable[Parameters, ResultT]], Callable[Parameters, ResultT]]:
    """Like `login_required`, and respond with 403 unless the user has `role`."""

    def decorate_view(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
        @wraps(view)
        def authorize_request(*args: Parameters.args, **kwargs: Parameters.kwargs) -> ResultT:
            user = get_current_user()
            if not user.has_role(role):
                raise ForbiddenError(f"user {user.id} does not have the {role} role")
            return view(*args, **kwargs)

        return login_required(authorize_request)

    return decorate_view


def decode_bearer_token() -> TokenClaims:
    authorization = request.authorization
    if authorization is None or authorization.type != "bearer" or not authorization.token:
        raise UnauthorizedError("Authorization header has no bearer token")
    return decode_token(authorization.token)


def get_current_user() -> User:
    return cast(User, g.current_user)


def get_token_claims() -> TokenClaims:
    return cast(TokenClaims, g.token_claims)
