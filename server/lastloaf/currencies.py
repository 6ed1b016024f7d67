"""What the card processor can charge. Amounts are in minor units."""

from lastloaf.money import THREE_DECIMAL_CURRENCIES

MAX_TOTAL_CENTS = 99_999_999
DEFAULT_MINIMUM_TOTAL_CENTS = 50
MINIMUM_TOTALS_CENTS = {
    "CZK": 1500,
    "DKK": 250,
    "GBP": 30,
    "HUF": 17500,
    "NOK": 300,
    "PLN": 200,
    "RON": 200,
    "SEK": 300,
}
# The processor needs three-decimal amounts to end in 0, which fees and prices do not guarantee.
# The other currencies are not among its presentment currencies.
UNSUPPORTED_CURRENCIES = THREE_DECIMAL_CURRENCIES | {"CUP", "IQD", "IRR", "KPW", "LYD", "SYP"}


def is_supported_currency(currency: str) -> bool:
    return currency not in UNSUPPORTED_CURRENCIES


def get_minimum_total_cents(currency: str) -> int:
    return MINIMUM_TOTALS_CENTS.get(currency, DEFAULT_MINIMUM_TOTAL_CENTS)
