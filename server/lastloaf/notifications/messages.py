"""Turn an outbox row into a push message or an email in the user's language."""

from datetime import datetime
from email.message import EmailMessage
from typing import Any
from zoneinfo import ZoneInfo

from babel.dates import format_skeleton, format_time
from babel.lists import format_list

from lastloaf.accounts.models import User
from lastloaf.emails.pages import build_page_url
from lastloaf.emails.rendering import Action, Content, build_email
from lastloaf.emails.translations import translate
from lastloaf.gateways.push import PushMessage
from lastloaf.money import format_money
from lastloaf.notifications.models import Notification, NotificationKind
from lastloaf.notifications.unsubscribing import build_unsubscribe_url

OPERATOR_KINDS = {
    NotificationKind.NEW_ORDER,
    NotificationKind.CONFIRMATION_REMINDER,
    NotificationKind.READY_REMINDER,
}
DETAIL_VALUE_NAMES = {
    "store": "store_name",
    "address": "store_address",
    "pickup": "pickup_window",
    "total": "total",
}


def build_push_message(notification: Notification, language: str) -> PushMessage:
    text_key = f"notifications.{notification.kind}{get_text_variant(notification)}"
    values = format_values(notification.data, language)
    return PushMessage(
        id=notification.id,
        kind=notification.kind,
        title=translate(language, f"{text_key}.title", **values),
        body=translate(language, f"{text_key}.body", **values),
        link=f"{get_link_screen(notification)}/{notification.resource_id}",
    )


def build_notification_email(notification: Notification, user: User) -> EmailMessage:
    language = user.language
    message = build_push_message(notification, language)
    action_label = translate(language, f"actions.{get_link_screen(notification)}")
    is_alert = notification.kind is NotificationKind.LISTING_ALERT
    content = Content(
        title=message.title,
        body=message.body,
        action=Action(action_label, build_page_url(message.link)),
        line_items=format_line_items(notification.data, language),
        details=format_order_details(notification.data, language),
        unsubscribe_url=build_unsubscribe_url(user) if is_alert else None,
    )
    return build_email(user.email, language, content, notification.id)


def get_text_variant(notification: Notification) -> str:
    match notification.kind:
        case NotificationKind.CANCELLED | NotificationKind.REFUNDED:
            return ".operator" if notification.data["is_operator"] else ".buyer"
        case NotificationKind.SUPPORT_MESSAGE:
            return ".agent" if notification.data["is_agent"] else ".user"
        case NotificationKind.LISTING_ALERT:
            return f".{notification.data['alert_type']}"
        case _:
            return ""


def get_link_screen(notification: Notification) -> str:
    if notification.kind is NotificationKind.SUPPORT_MESSAGE:
        return "inbox" if notification.data["is_agent"] else "support"
    if notification.kind is NotificationKind.LISTING_ALERT:
        return "listings"
    is_operator = notification.kind in OPERATOR_KINDS or notification.data.get("is_operator")
    return "store-orders" if is_operator else "orders"


def format_values(data: dict[str, Any], language: str) -> dict[str, Any]:
    """Return `data` with text for its allergens, its pickup window and each `*_cents` amount."""
    amounts = {
        key.removesuffix("_cents"): format_money(value, data["currency"], language)
        for key, value in data.items()
        if key.endswith("_cents")
    }
    values = data | amounts
    if "pickup_start" in data:
        values["pickup_window"] = format_pickup_window(data, language)
    if "allergens" in data:
        names = [translate(language, f"allergens.{allergen}") for allergen in data["allergens"]]
        values["allergens"] = format_list(names, locale=language)
    return values


def format_pickup_window(data: dict[str, Any], language: str) -> str:
    zone = ZoneInfo(data["time_zone"])
    start = datetime.fromisoformat(data["pickup_start"]).astimezone(zone)
    end = datetime.fromisoformat(data["pickup_end"]).astimezone(zone)

    def format_instant(instant: datetime, *, has_date: bool) -> str:
        time_text = format_time(instant, "short", zone, language)
        date_text = format_skeleton("MMMEd", instant, zone, locale=language)
        return f"{date_text}, {time_text}" if has_date else time_text

    end_text = format_instant(end, has_date=end.date() != start.date())
    return f"{format_instant(start, has_date=True)} \N{EN DASH} {end_text}"


def format_line_items(data: dict[str, Any], language: str) -> list[tuple[str, str]]:
    return [
        (
            f"{item['quantity']} \N{MULTIPLICATION SIGN} {item['title']}",
            format_money(item["quantity"] * item["unit_price_cents"], data["currency"], language),
        )
        for item in data.get("items", [])
    ]


def format_order_details(data: dict[str, Any], language: str) -> list[tuple[str, str]]:
    if "order_number" not in data:
        return []
    values = format_values(data, language)
    return [
        (translate(language, f"details.{label}"), values[value_name])
        for label, value_name in DETAIL_VALUE_NAMES.items()
    ]
