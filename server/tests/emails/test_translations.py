from string import Formatter

import pytest

from lastloaf.accounts.allergens import Allergen
from lastloaf.emails.translations import load_catalog
from lastloaf.languages import Language

TRANSLATED_LANGUAGES = [language for language in Language if language is not Language.EN]


def get_placeholders_by_key(language: Language) -> dict[str, set[str]]:
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in load_catalog(language).items()
    }


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalog_has_the_english_keys_and_placeholders(language: Language) -> None:
    assert get_placeholders_by_key(language) == get_placeholders_by_key(Language.EN)


def test_every_allergen_has_a_name() -> None:
    assert {f"allergens.{allergen}" for allergen in Allergen} <= load_catalog(Language.EN).keys()
