import unicodedata

import phonenumbers

from lastloaf.errors import InvalidFieldError


def normalize_phone(phone: str, country_code: str) -> str:
    """Return `phone` in E.164. Without a calling code, it is a number of `country_code`."""
    # Numbers pasted from a contacts app carry invisible direction marks and full-width forms.
    visible_text = "".join(
        character
        for character in unicodedata.normalize("NFKC", phone)
        if unicodedata.category(character) != "Cf"
    )
    error = InvalidFieldError(
        "phone", "invalidPhone", f"phone is not a complete number for country {country_code}"
    )
    try:
        number = phonenumbers.parse(visible_text, country_code)
    except phonenumbers.NumberParseException as parse_error:
        raise error from parse_error
    # Checks the length only: the library's list of assigned ranges lags behind new numbers.
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise error
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone(phone: str) -> str:
    """Group the digits of the E.164 number `phone`. A closed store's phone is empty."""
    return phone and phonenumbers.format_number(
        phonenumbers.parse(phone), phonenumbers.PhoneNumberFormat.INTERNATIONAL
    )
