"""Translated text for emails, push messages, link pages and exports."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any


@cache
def load_catalog(language: str) -> dict[str, str]:
    """Return the text of `locales/<language>.toml` by dotted key."""
    source = files("lastloaf.emails").joinpath("locales", f"{language}.toml").read_text("utf-8")
    return flatten_table(tomllib.loads(source))


def translate(language: str, key: str, /, **values: object) -> str:
    return load_catalog(language)[key].format_map(values)


def flatten_table(table: dict[str, Any], prefix: str = "") -> dict[str, str]:
    catalog = {}
    for key, value in table.items():
        if isinstance(value, dict):
            catalog.update(flatten_table(value, f"{prefix}{key}."))
        else:
            catalog[f"{prefix}{key}"] = value
    return catalog
