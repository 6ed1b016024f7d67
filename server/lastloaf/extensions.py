"""Flask extensions that use Redis, and their settings."""

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_socketio import SocketIO
from socketio import RedisManager

from lastloaf.config import Config

# An unresponsive Redis must delay a request only briefly; PostgreSQL holds all durable state.
REDIS_TIMEOUTS = {"socket_timeout": 1, "socket_connect_timeout": 1}
# A client sends only its credentials and heartbeats.
MAX_SOCKET_MESSAGE_BYTES = 8 * 1024

limiter = Limiter(get_remote_address)
socketio = SocketIO()


def init_limiter(app: Flask, config: Config) -> None:
    app.config.update(
        RATELIMIT_ENABLED=config.ratelimit_enabled,
        RATELIMIT_STORAGE_URI=config.redis_url,
        RATELIMIT_STORAGE_OPTIONS=REDIS_TIMEOUTS,
        RATELIMIT_KEY_PREFIX=config.redis_key_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def init_socketio(app: Flask, config: Config) -> None:
    channel = f"{config.redis_key_prefix}socketio"
    socketio.init_app(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode=config.socket_async_mode,
        client_manager=RedisManager(config.redis_url, channel=channel),
        cors_allowed_origins=[config.public_url, *config.socket_allowed_origins],
        manage_session=False,
        max_http_buffer_size=MAX_SOCKET_MESSAGE_BYTES,
        transports=["websocket"],
    )
    # The subscriber above waits indefinitely for messages, so publishing has its own client.
    app.extensions["socket_publisher"] = RedisManager(
        config.redis_url, channel=channel, write_only=True, redis_options=REDIS_TIMEOUTS
    )
