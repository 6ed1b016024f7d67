"""Reads the demo data in the repository's root dev/demo directory."""

import json
from typing import Any

from lastloaf.config import SERVER_DIRECTORY

Json = dict[str, Any]

DEMO_DIRECTORY = SERVER_DIRECTORY.parent / "dev" / "demo"
PHOTO_DIRECTORY = DEMO_DIRECTORY / "photos"

ACCOUNTS: Json = json.loads((DEMO_DIRECTORY / "accounts.json").read_bytes())
PLACES: list[Json] = json.loads((DEMO_DIRECTORY / "places.json").read_bytes())
STORES: list[Json] = [
    json.loads(path.read_bytes()) for path in sorted(DEMO_DIRECTORY.glob("stores/*.json"))
]
