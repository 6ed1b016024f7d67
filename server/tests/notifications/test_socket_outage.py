from collections.abc import Iterator
from queue import Queue
from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError

from lastloaf.accounts.tokens import create_token
from lastloaf.config import Config
from lastloaf.notifications import sockets
from tests.accounts.factories import create_user
from tests.socket_fixtures import EVENT_TIMEOUT_SECONDS, RecordingClient


@pytest.fixture
def socket(config: Config) -> Iterator[RecordingClient]:
    socket = RecordingClient(config.public_url)
    yield socket
    socket.disconnect()


def test_connection_during_a_database_outage_is_refused(
    server_url: str, socket: RecordingClient
) -> None:
    auth = {"token": create_token(create_user())}
    refusals = Queue()
    socket.on("connect_error", refusals.put)
    outage = OperationalError(None, None, ConnectionRefusedError())

    with patch.object(sockets, "get_token_user", side_effect=outage):
        socket.connect(server_url, auth=auth, transports=["websocket"], wait=False)
        refusal = refusals.get(timeout=EVENT_TIMEOUT_SECONDS)

    assert refusal == {"message": "serviceUnavailable"}
