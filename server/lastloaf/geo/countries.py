"""Names, currencies and time zones of countries."""

from dataclasses import dataclass
from functools import cache

from babel import Locale
from babel.languages import get_official_languages
from babel.localedata import exists as has_locale_data
from babel.numbers import get_territory_currencies
from sqlalchemy import select

from lastloaf.database import db, get_current_time
from lastloaf.geo.models import Country
from lastloaf.geo.text import build_search_key, fold_text
from lastloaf.languages import Language

COMMON_ABBREVIATIONS = {"US": ["USA"], "GB": ["UK"]}


@dataclass(frozen=True)
class CountryDescription:
    country_code: str
    name: str
    currency: str
    time_zones: list[str]


def get_country_name(country_code: str, language: str = Language.EN) -> str:
    return str(Locale.parse(language).territories.get(country_code, country_code))


def get_currency(country_code: str) -> str | None:
    currencies = get_territory_currencies(country_code, get_current_time().date())
    return currencies[0] if currencies else None


def list_time_zones(country_code: str) -> list[str]:
    country = db.session.get(Country, country_code)
    return country.time_zones if country else []


def list_countries(language: str) -> list[CountryDescription]:
    countries = [
        CountryDescription(
            country.code, get_country_name(country.code, language), currency, country.time_zones
        )
        for country in db.session.scalars(select(Country))
        if (currency := get_currency(country.code))
    ]
    return sorted(countries, key=lambda country: fold_text(country.name))


@cache
def get_country_search_keys(country_code: str) -> frozenset[str]:
    """Return the ways in which a query may name the country."""
    languages = [*Language, *get_official_languages(country_code, de_facto=True)]
    names = [get_country_name(country_code, code) for code in filter(has_locale_data, languages)]
    abbreviations = [country_code, *COMMON_ABBREVIATIONS.get(country_code, [])]
    return frozenset(map(build_search_key, [*names, *abbreviations]))
