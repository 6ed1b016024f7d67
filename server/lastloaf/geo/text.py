"""Normalization for matching typed text."""

import unicodedata

# Letters with a stroke or a ligature have no Unicode decomposition.
LETTER_REPLACEMENTS = str.maketrans(
    {"ł": "l", "ø": "o", "đ": "d", "ð": "d", "þ": "th", "æ": "ae", "œ": "oe", "ı": "i", "’": "'"}  # noqa: RUF001
)


def fold_text(text: str) -> str:
    """Remove differences of case and accents."""
    decomposed_text = unicodedata.normalize("NFKD", text).casefold()
    base_characters = (char for char in decomposed_text if not unicodedata.combining(char))
    return "".join(base_characters).translate(LETTER_REPLACEMENTS)


def build_search_key(text: str) -> str:
    """Remove differences of case, accents, spacing and punctuation."""
    return "".join(filter(str.isalnum, fold_text(text)))
