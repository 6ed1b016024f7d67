from uuid import UUID

from lastloaf.gateways.push import PushMessage


class FakePushGateway:
    """Records the messages sent to registered users, or raises `error` while it is set."""

    def __init__(self) -> None:
        self.user_ids_by_token: dict[str, UUID] = {}
        self.messages: list[PushMessage] = []
        self.error: Exception | None = None

    def register(self, user_id: UUID, token: str) -> None:
        self.user_ids_by_token[token] = user_id

    def unregister(self, user_id: UUID, token: str) -> None:
        if self.user_ids_by_token.get(token) == user_id:
            del self.user_ids_by_token[token]

    def send(self, user_id: UUID, message: PushMessage) -> bool:
        if self.error:
            raise self.error
        if user_id not in self.user_ids_by_token.values():
            return False
        self.messages.append(message)
        return True
