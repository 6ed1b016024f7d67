"""Storage of encoded photo files."""

from pathlib import Path
from typing import Protocol


class PhotoStorage(Protocol):
    def save(self, name: str, content: bytes) -> None: ...

    def read(self, name: str) -> bytes | None:
        """Return the file's content, or None if it does not exist."""

    def delete(self, name: str) -> None:
        """Delete the file if it exists."""


class FilePhotoStorage:
    """Stores photos under one directory, which every API and worker process must share."""

    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def save(self, name: str, content: bytes) -> None:
        path = self._get_path(name)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(content)

    def read(self, name: str) -> bytes | None:
        try:
            return self._get_path(name).read_bytes()
        except FileNotFoundError:
            return None

    def delete(self, name: str) -> None:
        self._get_path(name).unlink(missing_ok=True)

    def _get_path(self, name: str) -> Path:
        # Names start with a random id, so a two-character prefix shards them evenly.
        return self._directory / name[:2] / name
