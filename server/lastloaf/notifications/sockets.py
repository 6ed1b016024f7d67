"""Authenticated Socket.IO connections. Clients only listen; they send no events."""

import logging
from threading import Lock
from uuid import UUID

from flask import Flask, request
from flask_socketio import join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy import ARRAY, Uuid, any_, literal, select
from sqlalchemy.exc import SQLAlchemyError

from lastloaf.accounts.models import User
from lastloaf.accounts.tokens import TokenClaims, decode_token, get_token_user
from lastloaf.database import db, get_current_time
from lastloaf.errors import ServiceUnavailableError, UnauthorizedError
from lastloaf.extensions import socketio
from lastloaf.notifications.device_tokens import is_device_token
from lastloaf.notifications.events import get_device_room, get_user_room
from lastloaf.transactions import end_read_transaction

logger = logging.getLogger(__name__)

REVALIDATION_INTERVAL_SECONDS = 3


def init_sockets(app: Flask) -> None:
    connections = SocketConnections(app)
    socketio.on_event("connect", connections.accept_connection)
    socketio.on_event("disconnect", connections.remove_connection)
    app.extensions["socket_connections"] = connections


class SocketConnections:
    """This process's sockets and the tokens that opened them.

    Each process checks its own sockets against PostgreSQL, so a revocation takes effect on every
    instance, even while Redis is down.
    """

    def __init__(self, app: Flask) -> None:
        self.app = app
        self.claims_by_sid: dict[str, TokenClaims] = {}
        self.revalidation_lock = Lock()

    def accept_connection(self, auth: object) -> None:
        credentials = auth if isinstance(auth, dict) else {}
        try:
            claims = decode_token(str(credentials.get("token")))
            get_token_user(claims.user_id, claims.token_version)
            end_read_transaction()
        except UnauthorizedError as error:
            raise SocketRefusedError(error.code) from error
        except SQLAlchemyError as error:
            # Socket.IO sends no reply after any other exception, so the client would never retry.
            logger.warning("could not authenticate a socket: %s", error)
            raise SocketRefusedError(ServiceUnavailableError.code) from error

        join_room(get_user_room(claims.user_id))
        if is_device_token(credentials.get("deviceToken")):
            join_room(get_device_room(claims.user_id, credentials["deviceToken"]))
        self.claims_by_sid[get_request_sid()] = claims
        # The first connection starts the loop, so workers and CLI commands never run it.
        if self.revalidation_lock.acquire(blocking=False):
            socketio.start_background_task(self.run_revalidation_loop)

    def remove_connection(self, reason: str) -> None:
        self.claims_by_sid.pop(get_request_sid(), None)

    def run_revalidation_loop(self) -> None:
        while True:
            socketio.sleep(REVALIDATION_INTERVAL_SECONDS)
            try:
                with self.app.app_context():
                    self.disconnect_invalid_sockets()
            except SQLAlchemyError as error:
                logger.warning("could not revalidate sockets: %s", error)

    def disconnect_invalid_sockets(self) -> None:
        """Disconnect the sockets whose token has expired or is revoked, or whose user is gone."""
        claims_by_sid = self.claims_by_sid.copy()
        if not claims_by_sid:
            return
        versions = get_token_versions({claims.user_id for claims in claims_by_sid.values()})
        end_read_transaction()
        now = get_current_time().timestamp()
        for sid, claims in claims_by_sid.items():
            if claims.expires_at <= now or versions.get(claims.user_id) != claims.token_version:
                self.claims_by_sid.pop(sid, None)
                socketio.server.disconnect(sid, ignore_queue=True)  # type: ignore[attr-defined]


def get_token_versions(user_ids: set[UUID]) -> dict[UUID, int]:
    is_connected = User.id == any_(literal(list(user_ids), ARRAY(Uuid)))
    return dict(db.session.execute(select(User.id, User.token_version).where(is_connected)).all())


def get_request_sid() -> str:
    return str(request.sid)  # type: ignore[attr-defined]
