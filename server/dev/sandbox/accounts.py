"""Payout accounts and their onboarding links."""

from flask import Blueprint, url_for

from dev.sandbox.cards import READY_ACCOUNT_ID
from dev.sandbox.endpoints import api_endpoint
from dev.sandbox.errors import ProcessorError
from dev.sandbox.parameters import read_parameters, require_values
from dev.sandbox.storage import Document, build_document, get_storage
from dev.sandbox.webhooks import queue_event

ACCOUNT_KIND = "v2.core.account"
ACCOUNT_LINK_KIND = "v2.core.account_link"
FIXED_ACCOUNT_PARAMETERS = {
    "dashboard": "express",
    "defaults.responsibilities.fees_collector": "application",
    "defaults.responsibilities.losses_collector": "application",
    "configuration.recipient.capabilities.stripe_balance.stripe_transfers.requested": True,
}

blueprint = Blueprint("accounts", __name__, url_prefix="/v2/core")


def get_account(account_id: str) -> Document:
    if account_id.startswith(READY_ACCOUNT_ID):
        return build_document(
            ACCOUNT_KIND, "acct", id=account_id, display_name="", internal={"is_ready": True}
        )
    return get_storage().get(ACCOUNT_KIND, account_id)


def mark_account_ready(account: Document) -> None:
    account["internal"]["is_ready"] = True
    get_storage().save(account)
    queue_event("account.updated", account, account=account["id"])


@blueprint.post("/accounts")
@api_endpoint()
def create_account() -> Document:
    parameters = read_parameters(
        required=["contact_email", "display_name", "identity.country", *FIXED_ACCOUNT_PARAMETERS],
        optional=["configuration.merchant.capabilities.card_payments.requested"],
    )
    require_values(parameters, FIXED_ACCOUNT_PARAMETERS)
    account = build_document(
        ACCOUNT_KIND,
        "acct",
        contact_email=parameters["contact_email"],
        display_name=parameters["display_name"],
        internal={"is_ready": False},
    )
    get_storage().save(account)
    return account


@blueprint.get("/accounts/<account_id>")
@api_endpoint()
def retrieve_account(account_id: str) -> Document:
    parameters = read_parameters(optional=["include[0]"])
    account = get_account(account_id)
    if parameters.get("include[0]") != "configuration.recipient":
        return {**account, "configuration": None}
    capability = {"status": "active" if account["internal"]["is_ready"] else "restricted"}
    capabilities = {"stripe_balance": {"stripe_transfers": capability, "payouts": capability}}
    return {**account, "configuration": {"recipient": {"capabilities": capabilities}}}


@blueprint.post("/account_links")
@api_endpoint()
def create_account_link() -> Document:
    url_parameters = {
        name: f"use_case.account_onboarding.{name}" for name in ("refresh_url", "return_url")
    }
    parameters = read_parameters(required=["account", "use_case.type", *url_parameters.values()])
    require_values(parameters, {"use_case.type": "account_onboarding"})
    for name in url_parameters.values():
        # The live service requires HTTPS; a development server has only HTTP.
        if not str(parameters[name]).startswith(("https://", "http://")):
            raise ProcessorError(f"{name} must be the URL of a web page.", param=name)
    link = build_document(
        ACCOUNT_LINK_KIND,
        "link",
        account=get_account(parameters["account"])["id"],
        internal={key: parameters[name] for key, name in url_parameters.items()},
    )
    link["url"] = url_for("pages.show_onboarding", link_id=link["id"], _external=True)
    get_storage().save(link)
    return link
