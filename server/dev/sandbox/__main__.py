"""Run the sandbox: `python -m dev.sandbox --help`."""

# ruff: noqa: E402
from gevent import monkey

monkey.patch_all()

import argparse
import socket
import time
from pathlib import Path

from flask import Flask
from gevent.pywsgi import WSGIServer

from dev.sandbox.app import create_sandbox_app
from dev.sandbox.refunds import settle_refunds
from dev.sandbox.webhooks import deliver_due_events

POLL_INTERVAL_SECONDS = 0.1


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev.sandbox")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8001)
    parser.add_argument("--database", type=Path, required=True, help="path of the SQLite file")
    parser.add_argument("--api-url", help="address of the API that receives webhooks")
    parser.add_argument(
        "--allowed-origin", action="append", default=[], help="origin of a browser client"
    )
    return parser.parse_args()


def run_background_jobs(app: Flask) -> None:
    with app.app_context():
        while True:
            settle_refunds(until=time.time())
            if not app.config["API_URL"] or deliver_due_events() == 0:
                time.sleep(POLL_INTERVAL_SECONDS)


def run_sandbox(arguments: argparse.Namespace) -> None:
    arguments.database.parent.mkdir(parents=True, exist_ok=True)
    app = create_sandbox_app(
        str(arguments.database), api_url=arguments.api_url, allowed_origins=arguments.allowed_origin
    )
    # No access log: a query string can hold a client secret.
    server = WSGIServer((arguments.host, arguments.port), app, log=None)
    server.start()
    # Headers and body are written separately, which Nagle's algorithm would delay by 40 ms.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    print(f"Sandbox card processor: http://{arguments.host}:{server.server_port}", flush=True)
    try:
        run_background_jobs(app)
    except KeyboardInterrupt:
        server.stop()


if __name__ == "__main__":
    run_sandbox(parse_arguments())
