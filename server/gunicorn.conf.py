"""Production settings. `gunicorn` reads this file when it starts in this directory."""

import os
import socket
from contextlib import suppress

import gevent
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.http.message import Request
from gunicorn.workers.base import Worker

from lastloaf.logs import LogFormatter


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(LogFormatter())


wsgi_app = "lastloaf.wsgi:app"
bind = "127.0.0.1:8000"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)
worker_class = "gevent"
# Each open Socket.IO connection counts as one.
worker_connections = 4000
# Longer than a checkout whose three processor attempts all time out.
graceful_timeout = 45
# Shutdown also waits for idle connections, for at most this long.
keepalive = 5
control_socket_disable = True
logger_class = JsonLogger


def pre_request(worker: Worker, request: Request) -> None:
    """Decline WebSocket compression, whose buffers cost about 100 KB a socket."""
    request.headers = [pair for pair in request.headers if pair[0] != "SEC-WEBSOCKET-EXTENSIONS"]


def post_worker_init(worker: Worker) -> None:
    # This debugging aid keeps each greenlet's spawning stack, about 4 KB a socket.
    gevent.config.track_greenlet_tree = False
    gevent.spawn(close_sockets_on_shutdown, worker)


def close_sockets_on_shutdown(worker: Worker) -> None:
    """End the WebSockets of a stopping worker, which would otherwise outlast graceful_timeout.

    A closing handshake would wait for phones that have lost their network. Clients treat the end
    of the TCP stream as a network failure, and reconnect.
    """
    socket_server = worker.wsgi.extensions["socketio"].server
    while True:
        gevent.sleep(0.5)
        if not worker.alive:
            for environ in list(socket_server.environ.values()):
                with suppress(OSError):
                    environ["gunicorn.socket"].shutdown(socket.SHUT_RDWR)
