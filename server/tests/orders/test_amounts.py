from decimal import Decimal

import pytest

from lastloaf.orders.amounts import Settlement, calculate_fee_cents


@pytest.mark.parametrize(
    ("total_cents", "percent", "expected_cents"),
    [(400, "10", 40), (405, "10", 41), (404, "10", 40), (1000, "2.25", 23), (400, "0", 0)],
)
def test_fee_is_rounded_half_up(total_cents: int, percent: str, expected_cents: int) -> None:
    assert calculate_fee_cents(total_cents, Decimal(percent)) == expected_cents


@pytest.mark.parametrize(("refunded_cents", "expected_cents"), [(0, 900), (500, 450), (1000, 0)])
def test_refund_returns_the_fee_in_proportion(refunded_cents: int, expected_cents: int) -> None:
    assert Settlement(1000, 100, refunded_cents).net_cents == expected_cents
