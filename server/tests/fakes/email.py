from email.message import EmailMessage


class FakeEmailGateway:
    """Records messages, or raises `error` while it is set."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.error: Exception | None = None

    def send(self, message: EmailMessage) -> None:
        if self.error:
            raise self.error
        self.messages.append(message)
