"""How a town or a postcode is shown to a user."""

from lastloaf.geo.countries import get_country_name
from lastloaf.geo.models import Postcode, Town
from lastloaf.languages import Language


def describe_location(location: Town | Postcode, language: str = Language.EN) -> dict[str, object]:
    """The gazetteer has one name for each town and region, so only the country is translated."""
    name = f"{location.code} {location.name}" if isinstance(location, Postcode) else location.name
    region = "" if location.region == location.name else location.region
    country_name = get_country_name(location.country_code, language)
    return {
        "label": ", ".join(filter(None, [name, region, country_name])),
        "name": location.name,
        "point": location.point,
        "country_code": location.country_code,
    }
