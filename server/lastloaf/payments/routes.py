from uuid import UUID

from flask import Response

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.rate_limits import limit_per_account
from lastloaf.api.openapi import Blueprint
from lastloaf.api.schemas import UrlSchema
from lastloaf.emails.pages import HTML_RESPONSE, build_app_url, render_link_page
from lastloaf.payments import payouts
from lastloaf.stores.models import Store
from lastloaf.stores.queries import get_owned_store
from lastloaf.stores.schemas import OwnStoreSchema

blueprint = Blueprint("payouts", __name__)


@blueprint.post("/stores/<uuid:store_id>/payout-onboarding")
@login_required
@limit_per_account("10/minute", per_address="100/minute")
@blueprint.response(200, UrlSchema)
def start_payout_onboarding(store_id: UUID) -> dict[str, str]:
    """Create a single-use link to the processor's payout form."""
    owner = get_current_user()
    return {"url": payouts.create_onboarding_link(get_owned_store(store_id, owner), owner.email)}


@blueprint.post("/stores/<uuid:store_id>/sync-payouts")
@login_required
@limit_per_account("60/minute", per_address="600/minute")
@blueprint.response(200, OwnStoreSchema)
def sync_payouts(store_id: UUID) -> Store:
    """Read the payout account from the processor. The store is active only while it is ready."""
    store = get_owned_store(store_id, get_current_user())
    payouts.sync_payouts(store)
    return store


@blueprint.get(payouts.RETURN_PATH)
@blueprint.doc(security=[])
@blueprint.response(200, **HTML_RESPONSE)
def show_payout_return_page() -> Response:
    """The page that follows the processor's form, whether or not it was completed."""
    return render_link_page("payout_return", build_app_url("payout-return"))


@blueprint.get(payouts.REFRESH_PATH)
@blueprint.doc(security=[])
@blueprint.response(200, **HTML_RESPONSE)
def show_payout_refresh_page() -> Response:
    """The page for an expired link. The browser is not signed in, so only the app can renew it."""
    return render_link_page("payout_refresh", build_app_url("payout-return"))
