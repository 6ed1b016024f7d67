from datetime import date
from io import BytesIO
from uuid import UUID

from flask import Response, send_file

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.download_links import build_download_url, parse_download_token
from lastloaf.accounts.models import User
from lastloaf.accounts.schemas import LinkTokenQuerySchema
from lastloaf.api.openapi import Blueprint
from lastloaf.api.schemas import UrlSchema
from lastloaf.emails.pages import HTML_RESPONSE, render_invalid_link_page
from lastloaf.extensions import limiter
from lastloaf.reports.impact import Impact, calculate_impact
from lastloaf.reports.sales import SalesPeriod, SalesReport, build_sales_report
from lastloaf.reports.sales_csv import build_sales_csv
from lastloaf.reports.schemas import (
    ImpactSchema,
    SalesPeriodSchema,
    SalesReportSchema,
)
from lastloaf.stores.queries import get_owned_store

blueprint = Blueprint("reports", __name__)

DOWNLOAD_NAME = "sales.csv"


@blueprint.get("/me/impact")
@login_required
@blueprint.response(200, ImpactSchema)
def get_impact() -> Impact:
    """Get the items rescued and the money saved in the buyer's completed orders."""
    return calculate_impact(get_current_user())


@blueprint.get("/stores/<uuid:store_id>/sales")
@login_required
@blueprint.arguments(SalesPeriodSchema, location="query", as_kwargs=True)
@blueprint.response(200, SalesReportSchema)
def get_sales(store_id: UUID, start_date: date, end_date: date) -> SalesReport:
    """Get the store's sales for each day of a period, in store time."""
    store = get_owned_store(store_id, get_current_user())
    return build_sales_report(SalesPeriod(store, start_date, end_date))


@blueprint.get("/stores/<uuid:store_id>/sales.csv")
@login_required
@blueprint.arguments(SalesPeriodSchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
def export_sales(store_id: UUID, start_date: date, end_date: date) -> Response:
    """Export the orders of a period as CSV."""
    return send_sales_csv(get_current_user(), store_id, start_date, end_date)


@blueprint.post("/stores/<uuid:store_id>/sales-export-link")
@login_required
@blueprint.arguments(SalesPeriodSchema)
@blueprint.response(200, UrlSchema)
def create_sales_export_link(dates: dict[str, date], store_id: UUID) -> dict[str, str]:
    """Create a short-lived link from which a browser downloads the CSV export."""
    operator = get_current_user()
    store = get_owned_store(store_id, operator)
    parameters = {"store_id": str(store.id), "dates": SalesPeriodSchema().dump(dates)}
    return {"url": build_download_url(DOWNLOAD_NAME, operator, parameters)}


@blueprint.get(f"/links/{DOWNLOAD_NAME}")
@limiter.limit("30/minute")
@blueprint.doc(security=[])
@blueprint.arguments(LinkTokenQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type="text/csv")
@blueprint.alt_response(404, **HTML_RESPONSE)
def download_sales_export(token: str) -> Response:
    """Download the CSV export that a signed link names."""
    download = parse_download_token(DOWNLOAD_NAME, token)
    if download is None:
        return render_invalid_link_page()
    dates = SalesPeriodSchema().load(download.parameters["dates"])
    return send_sales_csv(download.user, UUID(download.parameters["store_id"]), **dates)


def send_sales_csv(operator: User, store_id: UUID, start_date: date, end_date: date) -> Response:
    period = SalesPeriod(get_owned_store(store_id, operator), start_date, end_date)
    response = send_file(
        BytesIO(build_sales_csv(period, operator.language)),
        mimetype="text/csv",
        as_attachment=True,
        download_name=f"lastloaf-sales-{start_date}-{end_date}.csv",
    )
    response.cache_control.no_store = True
    return response
