"""What the card processor can charge. Amounts are in minor units."""

MAX_TOTAL_CENTS = 99_999_999
DEFAULT_MINIMUM_TOTAL_CENTS = 50
MINIMUM_TOTALS_CENTS = {
    "AED": 200,
    "CZK": 1500,
    "DKK": 250,
    "GBP": 30,
    "HKD": 400,
    "HUF": 17500,
    "MXN": 1000,
    "MYR": 200,
    "NOK": 300,
    "PLN": 200,
    "RON": 200,
    "SEK": 300,
    "THB": 1000,
}
# The processor's presentment currencies. The three-decimal ones are left out: only accounts in some
# countries have them, and their amounts must end in 0, which prices and fees do not guarantee.
PRESENTMENT_CURRENCY_CODES = """
    AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BIF BMD BND BOB BRL BSD BWP BYN BZD
    CAD CDF CHF CLP CNY COP CRC CVE CZK DJF DKK DOP DZD EGP ETB EUR FJD FKP GBP GEL GIP GMD GNF
    GTQ GYD HKD HNL HTG HUF IDR ILS INR ISK JMD JPY KES KGS KHR KMF KRW KYD KZT LAK LBP LKR LRD
    LSL MAD MDL MGA MKD MMK MNT MOP MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK
    PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SEK SGD SHP SLE SOS SRD SZL THB TJS TOP TRY
    TTD TWD TZS UAH UGX USD UYU UZS VND VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW
"""
SUPPORTED_CURRENCIES = frozenset(PRESENTMENT_CURRENCY_CODES.split())


def is_supported_currency(currency: str) -> bool:
    return currency in SUPPORTED_CURRENCIES


def get_minimum_total_cents(currency: str) -> int:
    return MINIMUM_TOTALS_CENTS.get(currency, DEFAULT_MINIMUM_TOTAL_CENTS)
