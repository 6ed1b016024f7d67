"""The processor's amount rules, kept apart from the server's so that tests compare the two."""

from dev.sandbox.errors import ProcessorError

MAX_AMOUNT = 99_999_999
MINIMUM_AMOUNTS = {
    **dict.fromkeys(["usd", "eur", "chf", "cad", "aud", "jpy"], 50),
    "gbp": 30,
    "pln": 200,
    "ron": 200,
    "dkk": 250,
    "sek": 300,
    "nok": 300,
    "czk": 1500,
    "huf": 17500,
}
AMOUNT_MULTIPLES = {
    "isk": 100,
    "ugx": 100,
    **dict.fromkeys(["bhd", "jod", "kwd", "omr", "tnd"], 10),
}


def check_amount_multiple(amount: int, currency: str) -> None:
    multiple = AMOUNT_MULTIPLES.get(currency, 1)
    if amount % multiple:
        raise ProcessorError(f"An amount in {currency} must be a multiple of {multiple}.")


def check_charge_amount(amount: int, currency: str) -> None:
    if len(currency) != 3 or not currency.islower():
        raise ProcessorError(f"Invalid currency: {currency}.", param="currency")
    minimum = MINIMUM_AMOUNTS.get(currency, 1)
    if amount < minimum:
        raise ProcessorError(
            f"amount must be at least {minimum}.", code="amount_too_small", param="amount"
        )
    if amount > MAX_AMOUNT:
        raise ProcessorError(
            f"amount must be at most {MAX_AMOUNT}.", code="amount_too_large", param="amount"
        )
    check_amount_multiple(amount, currency)
