"""Serve the API and Socket.IO from one gevent process, since forking crashes on macOS."""

from gevent import monkey

monkey.patch_all()

import click  # noqa: E402

from dev.app import app  # noqa: E402
from lastloaf.extensions import socketio  # noqa: E402


@click.command()
@click.option("--host", required=True)
@click.option("--port", required=True, type=int)
def serve_api(host: str, port: int) -> None:
    socketio.run(app, host=host, port=port)


if __name__ == "__main__":
    serve_api()
