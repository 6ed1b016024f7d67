"""The platform's fee and the store's share of an order."""

from dataclasses import dataclass
from decimal import Decimal

from lastloaf.money import divide_half_up


def calculate_fee_cents(total_cents: int, fee_percent: Decimal) -> int:
    numerator, denominator = fee_percent.as_integer_ratio()
    return divide_half_up(total_cents * numerator, 100 * denominator)


@dataclass(frozen=True)
class Settlement:
    """How a charge is divided. A refund returns the fee in proportion to its amount."""

    total_cents: int
    charged_fee_cents: int
    refunded_cents: int

    @property
    def fee_cents(self) -> int:
        returned_fee_cents = divide_half_up(
            self.charged_fee_cents * self.refunded_cents, self.total_cents
        )
        return self.charged_fee_cents - returned_fee_cents

    @property
    def net_cents(self) -> int:
        return self.total_cents - self.refunded_cents - self.fee_cents
