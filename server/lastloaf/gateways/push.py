"""The interface for push messages. `notifications.socket_push` implements it."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


class PushUnavailableError(Exception):
    """The push transport could not be reached."""


@dataclass(frozen=True)
class PushMessage:
    """A translated notification. `link` is an app link path, such as `orders/{id}`."""

    id: UUID
    kind: str
    title: str
    body: str
    link: str


class PushGateway(Protocol):
    def register(self, user_id: UUID, token: str) -> None:
        """Assign the device `token` to `user_id`, replacing its previous user."""

    def unregister(self, user_id: UUID, token: str) -> None:
        """Remove the device `token` if it belongs to `user_id`."""

    def send(self, user_id: UUID, message: PushMessage) -> bool:
        """Send `message` to the user's devices, and return False if there are none."""
