import re
from enum import StrEnum
from uuid import UUID

from lastloaf.config import get_config

# The host is not compared, so a URL stays usable after PUBLIC_URL changes.
PHOTO_URL_PATTERN = re.compile(r"/photos/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/\w+\.jpg\Z")


class PhotoSize(StrEnum):
    CARD = "card"
    FULL = "full"


def build_photo_url(photo_id: UUID | str, size: PhotoSize) -> str:
    return f"{get_config().public_url}/photos/{photo_id}/{size}.jpg"


def build_card_photo_url(photo_id: UUID | str | None) -> str | None:
    return None if photo_id is None else build_photo_url(photo_id, PhotoSize.CARD)


def parse_photo_id(url: str) -> UUID | None:
    match = PHOTO_URL_PATTERN.search(url)
    return UUID(match[1]) if match else None
