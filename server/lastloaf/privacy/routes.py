from flask import Response

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.download_links import build_download_url, parse_download_token
from lastloaf.accounts.rate_limits import limit_per_account
from lastloaf.accounts.schemas import LinkTokenQuerySchema
from lastloaf.api.openapi import Blueprint
from lastloaf.api.schemas import UrlSchema
from lastloaf.emails.pages import HTML_RESPONSE, render_invalid_link_page
from lastloaf.extensions import limiter
from lastloaf.privacy import deletion, export
from lastloaf.privacy.schemas import DataExportSchema

DOWNLOAD_NAME = "data-export"
DOWNLOAD_HEADERS = {"Content-Disposition": 'attachment; filename="lastloaf-data.json"'}

blueprint = Blueprint("privacy", __name__)


@blueprint.delete("/me")
@login_required
@blueprint.response(204)
def delete_account() -> None:
    """Delete the account and anonymise its orders. Refused while a paid order is open."""
    deletion.delete_account(get_current_user())


@blueprint.get("/me/export")
@login_required
@limit_per_account("5/minute", per_address="30/minute")
@blueprint.response(200, DataExportSchema)
def export_user_data() -> dict[str, object]:
    """Return all of the user's data."""
    return export.collect_user_data(get_current_user())


@blueprint.post("/me/export-link")
@login_required
@blueprint.response(200, UrlSchema)
def create_export_link() -> dict[str, str]:
    """Return a link from which a browser can download the user's data for 10 minutes."""
    return {"url": build_download_url(DOWNLOAD_NAME, get_current_user(), {})}


@blueprint.get(f"/links/{DOWNLOAD_NAME}")
@limiter.limit("30/minute")
@blueprint.doc(security=[])
@blueprint.arguments(LinkTokenQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DataExportSchema)
@blueprint.alt_response(404, **HTML_RESPONSE)
def download_user_data(token: str) -> tuple[dict[str, object], dict[str, str]] | Response:
    """Download the data of the user for whom the token was signed."""
    download = parse_download_token(DOWNLOAD_NAME, token)
    if download is None:
        return render_invalid_link_page()
    return export.collect_user_data(download.user), DOWNLOAD_HEADERS
