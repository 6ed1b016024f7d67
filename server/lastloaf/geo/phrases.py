"""Split a geocoding query into the phrases that may name a town, postcode, region or country."""

import re
from collections import defaultdict

from lastloaf.geo.text import build_search_key

MAX_PHRASE_WORD_COUNT = 6

# The gazetteer stores these countries' postcodes in another form than people type.
# Each entry is a pattern for the typed search key and a template for the stored one.
POSTCODE_FORMATS = {
    "BR": (r"(\d{5})\d{3}", r"\g<1>000"),
    "CA": (r"([a-z]\d[a-z])\d[a-z]\d", r"\1"),
    "GB": (r"([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2}", r"\1"),
    "IE": (r"([a-z]\d[\dw])[a-z\d]{4}", r"\1"),
    "LU": (r"(\d{4})", r"l\1"),
    "LV": (r"(\d{4})", r"lv\1"),
    "MT": (r"([a-z]{3})\d{4}", r"\1"),
    "NL": (r"(\d{4})[a-z]{2}", r"\1"),
    "US": (r"(\d{5})\d{4}", r"\1"),
}

# A phrase's search key, and the indexes of the query's words that it covers.
Phrases = dict[str, set[int]]


def split_words(query: str) -> list[str]:
    return [key for word in re.split(r"[\s,;]+", query) if (key := build_search_key(word))]


def build_phrases(words: list[str]) -> Phrases:
    """Return every run of consecutive `words`."""
    phrases: Phrases = {}
    for start in range(len(words)):
        for end in range(start + 1, min(start + MAX_PHRASE_WORD_COUNT, len(words)) + 1):
            phrases["".join(words[start:end])] = set(range(start, end))
    return phrases


def convert_postcode_phrases(phrases: Phrases) -> dict[tuple[str, str], set[int]]:
    """Return the word indexes of full postcodes, by stored search key and country code."""
    word_indexes: dict[tuple[str, str], set[int]] = defaultdict(set)
    for country_code, (pattern, template) in POSTCODE_FORMATS.items():
        for search_key, indexes in phrases.items():
            if match := re.fullmatch(pattern, search_key):
                word_indexes[match.expand(template), country_code] |= indexes
    return word_indexes
