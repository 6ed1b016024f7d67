"""Normalization that makes search ignore case, accents, spacing, hyphens and apostrophes."""

from lastloaf.geo.text import fold_text

PUNCTUATION_REPLACEMENTS = str.maketrans({"-": " ", "'": ""})
LIKE_ESCAPES = str.maketrans({character: "\\" + character for character in "\\%_"})
MAX_QUERY_WORD_COUNT = 8


def normalize_search_text(text: str) -> str:
    return " ".join(fold_text(text).translate(PUNCTUATION_REPLACEMENTS).split())


def build_like_patterns(query: str) -> list[str]:
    """Return one LIKE pattern for each word of `query`, with its wildcards escaped."""
    words = normalize_search_text(query).split()[:MAX_QUERY_WORD_COUNT]
    return [f"%{word.translate(LIKE_ESCAPES)}%" for word in words]
