"""Normalization that makes search ignore case, accents, spacing, hyphens and apostrophes."""

from lastloaf.geo.text import fold_text

PUNCTUATION_REPLACEMENTS = str.maketrans({"-": " ", "'": ""})
LIKE_ESCAPES = str.maketrans({character: "\\" + character for character in "\\%_"})
MAX_QUERY_WORD_COUNT = 8
TRIGRAM_LENGTH = 3


def build_search_text(title: str, store_name: str) -> str:
    """Return the words with a space before each, so that a pattern can match a word's start."""
    return "".join(f" {word}" for word in split_words(f"{title} {store_name}"))


def build_like_patterns(query: str) -> list[str]:
    """Return one LIKE pattern for each word of `query`, with its wildcards escaped."""
    return [build_like_pattern(word) for word in split_words(query)[:MAX_QUERY_WORD_COUNT]]


def build_like_pattern(word: str) -> str:
    # The trigram index finds one or two letters only at the start of a word. Scripts that are
    # written without spaces must still match anywhere.
    is_prefix = len(word) < TRIGRAM_LENGTH and word.isascii() and word.isalnum()
    return f"% {word}%" if is_prefix else f"%{word.translate(LIKE_ESCAPES)}%"


def split_words(text: str) -> list[str]:
    return fold_text(text).translate(PUNCTUATION_REPLACEMENTS).split()
