from datetime import UTC, datetime, timedelta

import pytest
from flask import Flask
from sqlalchemy import func, select
from time_machine import TimeMachineFixture

from dev.demo import history, seed
from dev.demo.data import STORES
from dev.demo.seed import seed_demo
from lastloaf.database import db, get_current_time
from lastloaf.listings.models import Listing
from lastloaf.listings.queries import build_on_sale_condition
from lastloaf.orders.models import Order

FEATURED_STORE = next(store for store in STORES if "previousListings" in store)


@pytest.fixture(autouse=True)
def reduce_demo_size(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(seed, "STORES", [FEATURED_STORE])
    monkeypatch.setattr(history, "FEATURED_DAY_COUNT", 3)


def count_listings_on_sale() -> int:
    condition = build_on_sale_condition(get_current_time())
    return db.session.scalar(select(func.count(Listing.id)).where(condition))


def count_orders() -> int:
    return db.session.scalar(select(func.count(Order.id)))


def test_every_demo_item_is_on_sale_just_before_local_midnight(
    monkeypatch: pytest.MonkeyPatch, time_machine: TimeMachineFixture
) -> None:
    monkeypatch.setattr(seed, "STORES", STORES)
    time_machine.move_to(datetime(2027, 3, 14, 7, 55, tzinfo=UTC))

    seed_demo()

    assert count_listings_on_sale() == sum(len(store["listings"]) for store in STORES)


def test_immediate_restart_adds_no_order() -> None:
    seed_demo()
    order_count = count_orders()

    seed_demo()

    assert count_orders() == order_count


def test_restart_days_later_publishes_new_offers(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(datetime(2027, 6, 1, 10, tzinfo=UTC))
    seed_demo()
    time_machine.shift(timedelta(days=2))

    seed_demo()

    assert count_listings_on_sale() == len(FEATURED_STORE["listings"])


def test_audit_is_clean_after_restart_days_later(
    app: Flask, time_machine: TimeMachineFixture
) -> None:
    time_machine.move_to(datetime(2027, 6, 1, 10, tzinfo=UTC))
    seed_demo()
    time_machine.shift(timedelta(days=2))
    seed_demo()

    result = app.test_cli_runner().invoke(args=["audit-orders"])

    assert result.output == "Findings: 0\n"
