"""Read map tiles from the MBTiles file at TILE_FILE."""

import sqlite3
from contextlib import closing
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from PIL import Image

from lastloaf.config import get_config
from lastloaf.errors import NotFoundError
from lastloaf.geo.points import BoundingBox


@dataclass(frozen=True)
class TileMetadata:
    bounds: BoundingBox
    min_zoom: int
    max_zoom: int
    tile_size: int
    attribution: str


def read_tile(zoom: int, x: int, y: int) -> bytes:
    # MBTiles numbers rows from the south (TMS); XYZ addresses number them from the north.
    rows = query_tile_file(
        "SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?",
        (zoom, x, 2**zoom - 1 - y),
    )
    if not rows:
        raise NotFoundError(f"tile {zoom}/{x}/{y} is not in the tile file")
    return bytes(rows[0][0])


def read_tile_metadata() -> TileMetadata:
    metadata = dict(query_tile_file("SELECT name, value FROM metadata"))
    [(first_tile,)] = query_tile_file("SELECT tile_data FROM tiles LIMIT 1")
    return TileMetadata(
        bounds=BoundingBox(*map(float, metadata["bounds"].split(","))),
        min_zoom=int(metadata["minzoom"]),
        max_zoom=int(metadata["maxzoom"]),
        tile_size=Image.open(BytesIO(first_tile)).width,
        attribution=metadata.get("attribution", ""),
    )


def query_tile_file(statement: str, parameters: tuple[int, ...] = ()) -> list[Any]:
    read_only_uri = f"{get_config().tile_file.resolve().as_uri()}?mode=ro"
    with closing(sqlite3.connect(read_only_uri, uri=True)) as connection:
        return connection.execute(statement, parameters).fetchall()
