"""A store's sales by day, in store time.

An order and its refunds count on the day it was paid. Listed and sold units count on the day that
their listing's pickup window starts, so sell-through compares the same units.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, func, select
from sqlalchemy.orm import InstrumentedAttribute

from lastloaf.database import db
from lastloaf.gateways.payment import RefundStatus
from lastloaf.listings.models import Listing
from lastloaf.money import divide_half_up
from lastloaf.orders.amounts import Settlement
from lastloaf.orders.models import IS_UNSOLD, Order, OrderItem, OrderStatus
from lastloaf.payments.models import Refund
from lastloaf.stores.models import Store
from lastloaf.stores.windows import convert_to_utc


@dataclass(frozen=True)
class SalesPeriod:
    """The days from `start_date` to `end_date`, inclusive, in the time zone of `store`."""

    store: Store
    start_date: date
    end_date: date

    def list_dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=offset) for offset in range(day_count)]

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.store.zone_info).date()

    def build_condition(
        self, column: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]
    ) -> ColumnElement[bool]:
        start = convert_to_utc(self.store, self.start_date, time.min)
        end = convert_to_utc(self.store, self.end_date + timedelta(days=1), time.min)
        return and_(column >= start, column < end)


@dataclass
class Figures:
    order_count: int = 0
    gross_cents: int = 0
    refunded_cents: int = 0
    fee_cents: int = 0
    net_cents: int = 0
    collected_item_count: int = 0
    listed_item_count: int = 0
    sold_item_count: int = 0
    no_show_count: int = 0

    @property
    def sell_through_percent(self) -> int | None:
        if not self.listed_item_count:
            return None
        return divide_half_up(100 * self.sold_item_count, self.listed_item_count)

    def add_order(self, status: OrderStatus, settlement: Settlement, item_count: int) -> None:
        self.order_count += 1
        self.gross_cents += settlement.total_cents
        self.refunded_cents += settlement.refunded_cents
        self.fee_cents += settlement.fee_cents
        self.net_cents += settlement.net_cents
        if status is OrderStatus.COMPLETED:
            self.collected_item_count += item_count
        if status is OrderStatus.NO_SHOW:
            self.no_show_count += 1

    def add_listing(self, listed_item_count: int, sold_item_count: int) -> None:
        self.listed_item_count += listed_item_count
        self.sold_item_count += sold_item_count


@dataclass(kw_only=True)
class DayFigures(Figures):
    date: date


@dataclass(frozen=True)
class SalesReport:
    currency: str
    totals: Figures
    days: Sequence[DayFigures]


def build_sales_report(period: SalesPeriod) -> SalesReport:
    totals = Figures()
    days = {local_date: DayFigures(date=local_date) for local_date in period.list_dates()}

    for paid_at, status, item_count, *amounts in db.session.execute(select_order_rows(period)):
        for figures in (totals, days[period.get_local_date(paid_at)]):
            figures.add_order(status, Settlement(*amounts), item_count)
    for pickup_start, listed_count, sold_count in db.session.execute(select_listing_rows(period)):
        for figures in (totals, days[period.get_local_date(pickup_start)]):
            figures.add_listing(listed_count, sold_count)

    return SalesReport(period.store.currency, totals, list(days.values()))


def select_order_rows(period: SalesPeriod) -> Select[*tuple[Any, ...]]:
    refunded_cents = select(func.coalesce(func.sum(Refund.amount_cents), 0)).where(
        Refund.order_id == Order.id, Refund.status != RefundStatus.FAILED
    )
    return select(
        Order.paid_at,
        Order.status,
        Order.remaining_item_count,
        Order.total_cents,
        Order.fee_cents,
        refunded_cents.scalar_subquery(),
    ).where(Order.store_id == period.store.id, period.build_condition(Order.paid_at))


def select_listing_rows(period: SalesPeriod) -> Select[datetime, int, int]:
    # Few orders are unsold, so their index is far smaller than the primary key and stays cached.
    is_unsold = select(Order.id).where(Order.id == OrderItem.order_id, IS_UNSOLD).exists()
    sold_count = select(func.coalesce(func.sum(OrderItem.remaining_quantity), 0)).where(
        OrderItem.listing_id == Listing.id, ~is_unsold
    )
    return select(Listing.pickup_start, Listing.quantity_total, sold_count.scalar_subquery()).where(
        Listing.store_id == period.store.id,
        Listing.published_at.is_not(None),
        period.build_condition(Listing.pickup_start),
    )
