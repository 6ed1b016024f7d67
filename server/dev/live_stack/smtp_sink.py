"""An SMTP server that keeps every message in memory."""

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.live_stack.processes import HOST, find_free_port


class SmtpSink:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.envelopes: list[Envelope] = []
        self._controller: Controller | None = None

    def start(self) -> None:
        self._controller = Controller(
            self, hostname=HOST, port=self.port, server_hostname="localhost", ready_timeout=30
        )
        self._controller.start()

    def stop(self) -> None:
        if self._controller:
            self._controller.stop()
            self._controller = None

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"
