"""Geocode a postcode, a town or an address against the gazetteer."""

from dataclasses import dataclass

from sqlalchemy import select

from lastloaf.api.pagination import DEFAULT_PAGE_SIZE
from lastloaf.database import db
from lastloaf.geo.countries import get_country_search_keys
from lastloaf.geo.models import Postcode, Town, TownName
from lastloaf.geo.phrases import Phrases, build_phrases, convert_postcode_phrases, split_words
from lastloaf.geo.reverse import list_nearby_towns
from lastloaf.geo.text import build_search_key

# Alternate names include former ones, so they rank below current names of comparable towns.
ALTERNATE_NAME_WEIGHT = 0.1
# Shorter keys match stray words such as "no" or "rue", so they count only as the whole query.
MIN_PARTIAL_KEY_LENGTH = 4
CITY_RADIUS_KM = 10


@dataclass(frozen=True)
class Match:
    location: Town | Postcode
    word_indexes: set[int]
    weight: float = 1


def geocode_query(query: str, country_code: str | None) -> list[Town | Postcode]:
    """Return the locations that explain the most words of `query`, most likely first."""
    words = split_words(query)
    phrases = build_phrases(words)
    matches = [
        match
        for match in [*match_towns(phrases), *match_postcodes(phrases)]
        if is_significant(match, words)
    ]
    is_address = any(word[0].isdigit() for word in words)
    best_score = max((score_match(match, is_address) for match in matches), default=None)
    best_matches = sorted(
        (match for match in matches if score_match(match, is_address) == best_score),
        key=lambda match: (
            match.location.country_code == country_code,
            estimate_population(match.location) * match.weight,
        ),
        reverse=True,
    )
    return list(dict.fromkeys(match.location for match in best_matches))[:DEFAULT_PAGE_SIZE]


def match_towns(phrases: Phrases) -> list[Match]:
    rows = db.session.execute(
        select(Town, TownName.search_key, TownName.is_alternate)
        .join(TownName, TownName.town_id == Town.id)
        .where(TownName.search_key.in_(phrases))
    )
    return [
        Match(
            town,
            phrases[search_key] | match_context(town, phrases),
            ALTERNATE_NAME_WEIGHT if is_alternate else 1,
        )
        for town, search_key, is_alternate in rows
    ]


def match_postcodes(phrases: Phrases) -> list[Match]:
    full_postcodes = convert_postcode_phrases(phrases)
    search_keys = {*phrases, *(search_key for search_key, _ in full_postcodes)}
    matches = []
    for postcode in db.session.scalars(
        select(Postcode).where(Postcode.search_key.in_(search_keys))
    ):
        word_indexes = full_postcodes.get(
            (postcode.search_key, postcode.country_code), phrases.get(postcode.search_key)
        )
        if word_indexes:
            context_indexes = match_context(postcode, phrases)
            matches.append(Match(postcode, word_indexes | context_indexes))
    return matches


def match_context(location: Town | Postcode, phrases: Phrases) -> set[int]:
    """Return the indexes of the words that name `location`'s town, region or country."""
    search_keys = {
        *map(build_search_key, [location.name, location.region, location.region_code]),
        *get_country_search_keys(location.country_code),
    }
    # Numeric region codes would match house numbers.
    return {index for key in search_keys if not key.isdigit() for index in phrases.get(key, ())}


def is_significant(match: Match, words: list[str]) -> bool:
    key_length = sum(len(words[index]) for index in match.word_indexes)
    return len(match.word_indexes) == len(words) or key_length >= MIN_PARTIAL_KEY_LENGTH


def score_match(match: Match, is_address: bool) -> tuple[int, int]:
    # An address starts with a house number and a street, which can resemble a postcode or a
    # town, so its later words decide a tie.
    last_word_index = max(match.word_indexes) if is_address else 0
    return len(match.word_indexes), last_word_index


def estimate_population(location: Town | Postcode) -> int:
    if isinstance(location, Town):
        return location.population
    nearby_towns = list_nearby_towns(location.point)
    if not nearby_towns:
        return 0
    # In a city, the very nearest town is usually one of its neighbourhoods.
    max_distance_km = max(nearby_towns[0][0], CITY_RADIUS_KM)
    return max(town.population for distance, town in nearby_towns if distance <= max_distance_km)
