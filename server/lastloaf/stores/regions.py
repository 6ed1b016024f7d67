"""A store's country, time zone and currency, derived from its pin unless they are given."""

from typing import NamedTuple

from lastloaf.currencies import is_supported_currency
from lastloaf.errors import InvalidFieldError
from lastloaf.geo.countries import get_currency, list_time_zones
from lastloaf.geo.points import Point
from lastloaf.geo.reverse import find_nearest_town
from lastloaf.stores.models import Store


class Region(NamedTuple):
    country_code: str
    time_zone: str
    currency: str


def resolve_region(point: Point, country_code: str | None, time_zone: str | None) -> Region:
    town = find_nearest_town(point)
    if country_code is None:
        if town is None:
            message = f"no town is near {point}; give countryCode and timeZone"
            raise InvalidFieldError("point", "unknownLocation", message)
        country_code = town.country_code

    currency = get_currency(country_code)
    if currency is None or not is_supported_currency(currency):
        message = f"currency {currency} of countryCode {country_code} is not supported"
        raise InvalidFieldError("countryCode", "unsupportedCurrency", message)

    if time_zone is None and town and town.country_code == country_code:
        time_zone = town.time_zone
    return Region(country_code, time_zone or get_only_time_zone(country_code), currency)


def resolve_changed_region(
    store: Store, point: Point, country_code: str | None, time_zone: str | None
) -> Region:
    """Keep the store's values unless they are given or the pin moves to another region."""
    if point == store.point or is_same_region(point, store.point):
        country_code = country_code or store.country_code
        if country_code == store.country_code:
            return Region(country_code, time_zone or store.time_zone, store.currency)

    region = resolve_region(point, country_code, time_zone)
    if region.country_code == store.country_code:
        return region._replace(currency=store.currency)
    if store.has_payout_account:
        message = f"countryCode is fixed at {store.country_code} by the payout account"
        raise InvalidFieldError("countryCode", "locked", message)
    return region


def is_same_region(*points: Point) -> bool:
    towns = map(find_nearest_town, points)
    return len({town and (town.country_code, town.time_zone) for town in towns}) == 1


def get_only_time_zone(country_code: str) -> str:
    time_zones = list_time_zones(country_code)
    if len(time_zones) != 1:
        message = f"countryCode {country_code} has {len(time_zones)} time zones; give timeZone"
        raise InvalidFieldError("timeZone", "required", message)
    return time_zones[0]
