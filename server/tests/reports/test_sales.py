import csv
import io
from datetime import UTC, datetime, timedelta
from decimal import Decimal

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from dev.sandbox.cards import DECLINED_CARD
from lastloaf.database import db
from lastloaf.gateways.payment import RefundStatus
from lastloaf.languages import Language
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.orders.factories import create_order_in_status, create_paid_order
from tests.orders.helpers import post_missing_item
from tests.stores.factories import create_store

PERIOD = {"startDate": "2027-03-13", "endDate": "2027-03-15"}


@pytest.fixture(autouse=True)
def set_clock_to_noon_in_store_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(datetime(2027, 3, 13, 20, tzinfo=UTC))


@pytest.fixture
def store_with_sales(client: FlaskClient) -> Store:
    """10 units at 405 cents, of which 2 were collected, 1 was left and 1 is still to collect."""
    listing = create_listing(price_cents=405, quantity_total=10)
    create_order_in_status("completed", listing, quantity=2)
    create_order_in_status("noShow", listing)
    create_order_in_status("rejected", listing)
    post_missing_item(client, create_paid_order(listing, quantity=2))
    create_paid_order(listing, card=DECLINED_CARD)
    return listing.store


def get_sales(client: FlaskClient, store: Store, path: str = "sales", **query: str) -> TestResponse:
    headers = build_auth_headers(store.owner)
    return client.get(f"/stores/{store.id}/{path}", query_string=PERIOD | query, headers=headers)


def get_csv_rows(client: FlaskClient, store: Store) -> list[dict[str, str]]:
    text = get_sales(client, store, "sales.csv").data.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def create_export_url(client: FlaskClient, store: Store) -> str:
    headers = build_auth_headers(store.owner)
    path = f"/stores/{store.id}/sales-export-link"
    return client.post(path, json=PERIOD, headers=headers).json["url"]


def test_totals_match_the_orders_and_refunds(client: FlaskClient, store_with_sales: Store) -> None:
    assert get_sales(client, store_with_sales).json["totals"] == {
        "orderCount": 4,
        "grossCents": 2430,
        "refundedCents": 810,
        "feeCents": 162,
        "netCents": 1458,
        "collectedItemCount": 2,
        "listedItemCount": 10,
        "soldItemCount": 4,
        "sellThroughPercent": 40,
        "noShowCount": 1,
    }


def test_failed_refund_is_not_deducted(client: FlaskClient) -> None:
    order = create_order_in_status("rejected")
    order.refunds[0].status = RefundStatus.FAILED
    db.session.commit()

    assert get_sales(client, order.store).json["totals"]["refundedCents"] == 0


def test_day_without_listings_has_no_sell_through(client: FlaskClient) -> None:
    days = get_sales(client, create_store()).json["days"]

    assert [day["sellThroughPercent"] for day in days] == [None] * 3


@pytest.mark.parametrize(
    ("paid_at", "expected_counts"),
    [
        ("2027-03-13T07:59Z", [0, 0, 0]),
        ("2027-03-14T07:59Z", [1, 0, 0]),
        ("2027-03-14T08:00Z", [0, 1, 0]),
        # Daylight saving time starts on March 14, so the following days start an hour earlier.
        ("2027-03-15T07:00Z", [0, 0, 1]),
        ("2027-03-16T07:00Z", [0, 0, 0]),
    ],
)
def test_days_are_in_store_time(
    client: FlaskClient, time_machine: TimeMachineFixture, paid_at: str, expected_counts: list[int]
) -> None:
    time_machine.move_to(datetime.fromisoformat(paid_at))
    order = create_paid_order()

    days = get_sales(client, order.store).json["days"]

    assert [day["orderCount"] for day in days] == expected_counts


@pytest.mark.parametrize("end_date", ["2027-03-12", "2028-03-13"])
def test_period_has_1_to_366_days(client: FlaskClient, end_date: str) -> None:
    response = get_sales(client, create_store(), endDate=end_date)

    assert response.json["fields"] == {"endDate": "outOfRange"}


@pytest.mark.parametrize("column", ["Gross", "Refunded", "Fee", "Net"])
def test_csv_column_sums_to_the_report_total(
    client: FlaskClient, store_with_sales: Store, column: str
) -> None:
    totals = get_sales(client, store_with_sales).json["totals"]

    column_sum = sum(Decimal(row[column]) for row in get_csv_rows(client, store_with_sales))

    assert column_sum * 100 == totals[f"{column.lower()}Cents"]


@pytest.mark.parametrize("title", ["=1+1", "@SUM(A1)", '<b>Tom & Jo\'s</b>, "Crème"'])
def test_csv_keeps_a_title_as_literal_text(client: FlaskClient, title: str) -> None:
    order = create_paid_order(create_listing(title=title))

    assert get_csv_rows(client, order.store)[0]["Items"] == f"1 x {title}"


def test_csv_writes_a_zero_decimal_currency_without_decimals(client: FlaskClient) -> None:
    store = create_store(country_code="CL", currency="CLP")
    create_paid_order(create_listing(store, price_cents=1000, original_price_cents=3000))

    assert get_csv_rows(client, store)[0]["Gross"] == "1000"


def test_csv_names_each_status_as_the_app_does(
    client: FlaskClient, store_with_sales: Store
) -> None:
    statuses = {row["Status"] for row in get_csv_rows(client, store_with_sales)}

    assert statuses >= {"Collected", "Not collected", "Rejected"}


def test_csv_starts_with_a_byte_order_mark(client: FlaskClient) -> None:
    assert get_sales(client, create_store(), "sales.csv").data.startswith(b"\xef\xbb\xbf")


def test_csv_header_is_in_the_operators_language(client: FlaskClient) -> None:
    store = create_store()
    store.owner.language = Language.ES
    db.session.commit()

    assert "Comisión" in get_sales(client, store, "sales.csv").text


def test_export_link_downloads_without_a_bearer_token(
    client: FlaskClient, store_with_sales: Store
) -> None:
    response = client.get(create_export_url(client, store_with_sales))

    assert response.data == get_sales(client, store_with_sales, "sales.csv").data


def test_export_link_expires(client: FlaskClient, time_machine: TimeMachineFixture) -> None:
    url = create_export_url(client, create_store())
    time_machine.shift(timedelta(minutes=11))

    assert client.get(url).status_code == 404
