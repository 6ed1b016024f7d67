import json
import os
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import closing

import pytest
from websocket import WebSocket, create_connection

from dev.live_stack.processes import WAIT_TIMEOUT_SECONDS, wait_until
from dev.live_stack.stack import LiveStack
from lastloaf.accounts.tokens import create_token
from lastloaf.config import SERVER_DIRECTORY
from tests.accounts.factories import create_user


@pytest.fixture
def open_socket(stack: LiveStack) -> Iterator[WebSocket]:
    """A signed-in socket that then stops reading, like a phone that has lost its network."""
    stack.start(stack.api)
    url = stack.api_url.replace("http", "ws") + "/socket.io/?EIO=4&transport=websocket"
    headers = ["Sec-WebSocket-Extensions: permessage-deflate"]
    socket = create_connection(url, timeout=WAIT_TIMEOUT_SECONDS, header=headers)
    with closing(socket.sock):
        socket.recv()
        socket.send("40" + json.dumps({"token": create_token(create_user())}))
        socket.recv()
        yield socket
    stack.api.stop()


def test_websocket_compression_is_declined(open_socket: WebSocket) -> None:
    assert "sec-websocket-extensions" not in open_socket.getheaders()


def test_shutdown_ends_an_open_socket_without_a_closing_handshake(
    stack: LiveStack, open_socket: WebSocket
) -> None:
    os.kill(stack.api.pid, signal.SIGTERM)
    wait_until(lambda: "Shutting down: Master" in stack.api.log_path.read_text(), "gunicorn exits")

    # A socket that lasted until graceful_timeout would have received a heartbeat first.
    assert open_socket.sock.recv(1) == b""


def test_gunicorn_exits_and_names_a_malformed_setting(stack: LiveStack) -> None:
    result = subprocess.run(
        [sys.executable, "-m", "gunicorn", "--bind=127.0.0.1:0", "--workers=1"],
        cwd=SERVER_DIRECTORY,
        env=stack.environment | {"SMTP_PORT": "smtp"},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode == 4
    assert "SMTP_PORT: Not a valid integer." in result.stderr
