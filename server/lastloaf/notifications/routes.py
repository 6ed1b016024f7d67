from uuid import UUID

from flask import Response

from lastloaf.accounts.authentication import get_current_user, login_required
from lastloaf.accounts.schemas import LinkTokenQuerySchema
from lastloaf.api.openapi import Blueprint
from lastloaf.emails.pages import (
    HTML_RESPONSE,
    build_app_url,
    render_invalid_link_page,
    render_link_page,
)
from lastloaf.gateways import get_gateways
from lastloaf.notifications import delivery
from lastloaf.notifications.device_tokens import validate_device_token
from lastloaf.notifications.unsubscribing import disable_alert_emails, parse_unsubscribe_token

blueprint = Blueprint("notifications", __name__)


@blueprint.put("/devices/<token>")
@login_required
@blueprint.response(204)
def register_device(token: str) -> None:
    """Send the user's push messages to the installation with this token."""
    get_gateways().push.register(get_current_user().id, validate_device_token(token))


@blueprint.delete("/devices/<token>")
@login_required
@blueprint.response(204)
def unregister_device(token: str) -> None:
    """Stop sending push messages to the installation with this token."""
    get_gateways().push.unregister(get_current_user().id, validate_device_token(token))


@blueprint.post("/notifications/<uuid:notification_id>/acknowledge")
@login_required
@blueprint.response(204)
def acknowledge_notification(notification_id: UUID) -> None:
    """Confirm that a push message was shown, so that no email follows it."""
    delivery.acknowledge_notification(notification_id, get_current_user())


@blueprint.get(
    "/links/<any(orders, 'store-orders', support, inbox, listings):screen>/<uuid:resource_id>"
)
@blueprint.doc(security=[])
@blueprint.response(200, **HTML_RESPONSE)
def show_app_link_page(screen: str, resource_id: UUID) -> Response:
    """Show a button that opens an order, a support thread or a listing in the app."""
    return render_link_page("open_app", build_app_url(f"{screen}/{resource_id}"))


@blueprint.get("/links/unsubscribe")
@blueprint.doc(security=[])
@blueprint.arguments(LinkTokenQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, **HTML_RESPONSE)
@blueprint.alt_response(404, **HTML_RESPONSE)
def show_unsubscribe_page(token: str) -> Response:
    """Ask for confirmation. Mail scanners fetch links, so this changes nothing."""
    if parse_unsubscribe_token(token) is None:
        return render_invalid_link_page()
    return render_link_page("unsubscribe", f"?token={token}", is_form=True)


@blueprint.post("/links/unsubscribe")
@blueprint.doc(security=[])
@blueprint.arguments(LinkTokenQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, **HTML_RESPONSE)
@blueprint.alt_response(404, **HTML_RESPONSE)
def unsubscribe_from_alerts(token: str) -> Response:
    """Turn off listing alert emails. This is also the RFC 8058 one-click address."""
    user_id = parse_unsubscribe_token(token)
    if user_id is None:
        return render_invalid_link_page()
    disable_alert_emails(user_id)
    return render_link_page("unsubscribed")
