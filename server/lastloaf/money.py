"""Amounts are integers in a currency's minor units."""

from decimal import Decimal

from babel.numbers import format_currency

# The app has the same table. ICU's digits vary between versions, so neither side relies on them.
ZERO_DECIMAL_CURRENCIES = frozenset(
    {"BIF", "CLP", "DJF", "GNF", "ISK", "JPY", "KMF", "KRW"}
    | {"MGA", "PYG", "RWF", "UGX", "VND", "VUV", "XAF", "XOF", "XPF"}
)
THREE_DECIMAL_CURRENCIES = frozenset({"BHD", "JOD", "KWD", "OMR", "TND"})


def get_minor_unit_digits(currency: str) -> int:
    if currency in ZERO_DECIMAL_CURRENCIES:
        return 0
    return 3 if currency in THREE_DECIMAL_CURRENCIES else 2


def convert_to_major_units(amount_cents: int, currency: str) -> Decimal:
    return Decimal(amount_cents).scaleb(-get_minor_unit_digits(currency))


def format_money(amount_cents: int, currency: str, locale: str) -> str:
    amount = convert_to_major_units(amount_cents, currency)
    return format_currency(amount, currency, locale=locale, decimal_quantization=False)


def divide_half_up(numerator: int, denominator: int) -> int:
    """Divide non-negative integers, rounding a half up."""
    return (2 * numerator + denominator) // (2 * denominator)
