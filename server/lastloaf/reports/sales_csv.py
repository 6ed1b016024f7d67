"""A period's orders as CSV: one row per order, so each amount sums to the report's total."""

import csv
import io

from lastloaf.database import db
from lastloaf.emails.translations import translate
from lastloaf.money import convert_to_major_units
from lastloaf.orders.models import Order
from lastloaf.orders.queries import select_orders
from lastloaf.reports.sales import SalesPeriod

BATCH_SIZE = 500


def build_sales_csv(period: SalesPeriod, language: str) -> bytes:
    orders = db.session.scalars(
        select_orders()
        .where(Order.store_id == period.store.id, period.build_condition(Order.paid_at))
        .order_by(Order.paid_at, Order.number)
        .execution_options(yield_per=BATCH_SIZE)
    )
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(translate(language, "sales_csv.header").split(","))
    writer.writerows(build_row(order, period, language) for order in orders)
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def build_row(order: Order, period: SalesPeriod, language: str) -> list[object]:
    assert order.paid_at is not None
    paid_at = order.paid_at.astimezone(period.store.zone_info)
    settlement = order.settlement
    amounts_cents = (
        settlement.total_cents,
        settlement.refunded_cents,
        settlement.fee_cents,
        settlement.net_cents,
    )
    return [
        paid_at.date().isoformat(),
        paid_at.strftime("%H:%M"),
        order.number,
        translate(language, f"order_statuses.{order.status}"),
        describe_items(order),
        order.currency,
        *(convert_to_major_units(amount_cents, order.currency) for amount_cents in amounts_cents),
    ]


def describe_items(order: Order) -> str:
    # Each title follows its quantity, so no title starts a cell and runs as a formula.
    return " | ".join(f"{item.quantity} x {item.title}" for item in order.items)
