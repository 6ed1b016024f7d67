"""Normalization that makes search ignore case, accents and spacing."""

import unicodedata

# Letters that have no Unicode decomposition, and the punctuation that phone keyboards substitute.
REPLACEMENTS = str.maketrans(
    {"æ": "ae", "đ": "d", "ð": "d", "ł": "l", "œ": "oe", "ø": "o", "þ": "th", "-": " "}
    | {"\N{LATIN SMALL LETTER DOTLESS I}": "i"}
    | dict.fromkeys("'\N{LEFT SINGLE QUOTATION MARK}\N{RIGHT SINGLE QUOTATION MARK}", "")
)


def normalize_search_text(text: str) -> str:
    characters = unicodedata.normalize("NFKD", text).casefold().translate(REPLACEMENTS)
    base_characters = "".join(
        character for character in characters if not unicodedata.combining(character)
    )
    return " ".join(base_characters.split())
