from datetime import UTC, datetime
from typing import Any

import pytest
from flask.testing import FlaskClient

from lastloaf.gateways import Gateways
from lastloaf.languages import Language
from lastloaf.notifications.models import NotificationKind
from tests.accounts.factories import create_user
from tests.emails.helpers import get_last_email, get_text_body
from tests.notifications.factories import create_notification, create_user_with_device

VARIANTS = [
    *((kind, {}) for kind in NotificationKind),
    (NotificationKind.CANCELLED, {"is_operator": True}),
    (NotificationKind.REFUNDED, {"is_operator": True}),
    (NotificationKind.SUPPORT_MESSAGE, {"is_agent": True}),
    (NotificationKind.LISTING_ALERT, {"alert_type": "restock"}),
    (NotificationKind.LISTING_ALERT, {"alert_type": "priceDrop"}),
]


def get_email_text(kind: NotificationKind, language: Language = Language.EN, **data: Any) -> str:
    create_notification(create_user(language=language, alert_emails_enabled=True), kind, **data)
    return get_text_body(get_last_email())


@pytest.mark.parametrize(("kind", "data"), VARIANTS)
def test_every_kind_has_a_title_in_each_language(
    kind: NotificationKind, data: dict[str, Any]
) -> None:
    titles = {get_email_text(kind, language, **data).splitlines()[0] for language in Language}

    assert len(titles) == len(Language)


@pytest.mark.parametrize(
    ("kind", "data", "expected_screen"),
    [
        (NotificationKind.READY, {}, "orders"),
        (NotificationKind.NEW_ORDER, {}, "store-orders"),
        (NotificationKind.REFUNDED, {"is_operator": True}, "store-orders"),
        (NotificationKind.SUPPORT_MESSAGE, {}, "support"),
        (NotificationKind.SUPPORT_MESSAGE, {"is_agent": True}, "inbox"),
        (NotificationKind.LISTING_ALERT, {}, "listings"),
    ],
)
def test_link_opens_the_screen_of_the_recipient(
    client: FlaskClient,
    gateways: Gateways,
    kind: NotificationKind,
    data: dict[str, Any],
    expected_screen: str,
) -> None:
    notification = create_notification(create_user_with_device(), kind, **data)

    page = client.get(f"/links/{gateways.push.messages[0].link}")

    assert f'href="lastloaf://{expected_screen}/{notification.resource_id}"' in page.text


def test_pickup_window_is_in_store_time() -> None:
    text = get_email_text(NotificationKind.READY, Language.ES)

    assert "vie, 26 mar, 18:00 \N{EN DASH} 19:00" in text


def test_overnight_window_names_its_end_date() -> None:
    pickup_end = datetime(2027, 3, 26, 23, 30, tzinfo=UTC)

    text = get_email_text(NotificationKind.READY, Language.ES, pickup_end=pickup_end)

    assert "18:00 \N{EN DASH} sáb, 27 mar, 0:30" in text


def test_receipt_lists_its_items() -> None:
    assert "2 \N{MULTIPLICATION SIGN} Rye loaf: €8.50" in get_email_text(NotificationKind.RECEIPT)


def test_zero_decimal_amount_is_not_divided() -> None:
    text = get_email_text(NotificationKind.RECEIPT, currency="CLP", total_cents=1000)

    assert "Total: CLP1,000" in text


def test_allergens_are_translated() -> None:
    text = get_email_text(NotificationKind.ALLERGEN_UPDATE, Language.ES)

    assert "frutos de cáscara y huevo" in text


def test_braces_in_a_reason_stay_literal() -> None:
    assert "{total}" in get_email_text(NotificationKind.REJECTED, reason="{total}")
