"""The pages that a browser opens: 3-D Secure and payout onboarding."""

import time

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.sandbox.accounts import ACCOUNT_LINK_KIND, get_account, mark_account_ready
from dev.sandbox.intents import finish_payment
from dev.sandbox.storage import Document, get_storage
from lastloaf.gateways.payment_stripe_objects import decode_amount
from lastloaf.money import format_money

LINK_LIFETIME_SECONDS = 10 * 60

blueprint = Blueprint("pages", __name__)


def is_link_usable(link: Document) -> bool:
    is_expired = time.time() - link["created"] > LINK_LIFETIME_SECONDS
    return not is_expired and not link["internal"].get("is_used")


@blueprint.get("/authenticate/<intent_id>")
def show_authentication(intent_id: str) -> ResponseReturnValue:
    with get_storage().begin_transaction():
        intent = get_storage().get("payment_intent", intent_id)
    amount = format_money(decode_amount(intent), intent["currency"].upper(), "en")
    return render_template("authentication.html", intent=intent, amount=amount)


@blueprint.post("/authenticate/<intent_id>")
def submit_authentication(intent_id: str) -> ResponseReturnValue:
    with get_storage().begin_transaction():
        intent = get_storage().get("payment_intent", intent_id)
        if intent["status"] != "requires_action":
            return redirect(request.path, 303)
        card = intent["internal"]["card"]
        if request.form.get("result") == "fail":
            finish_payment(intent, "payment_intent_authentication_failure", None)
        else:
            finish_payment(intent, card["error_code"], card["decline_code"])
    return redirect(intent["internal"]["return_url"], 303)


@blueprint.get("/onboarding/<link_id>")
def show_onboarding(link_id: str) -> ResponseReturnValue:
    with get_storage().begin_transaction():
        link = get_storage().get(ACCOUNT_LINK_KIND, link_id)
        account = get_account(link["account"])
    if not is_link_usable(link):
        return redirect(link["internal"]["refresh_url"], 303)
    return render_template(
        "onboarding.html", account=account, return_url=link["internal"]["return_url"]
    )


@blueprint.post("/onboarding/<link_id>")
def submit_onboarding(link_id: str) -> ResponseReturnValue:
    with get_storage().begin_transaction():
        link = get_storage().get(ACCOUNT_LINK_KIND, link_id)
        if not is_link_usable(link):
            return redirect(link["internal"]["refresh_url"], 303)
        link["internal"]["is_used"] = True
        get_storage().save(link)
        mark_account_ready(get_account(link["account"]))
    return redirect(link["internal"]["return_url"], 303)
