import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from lastloaf.notifications.models import NotificationKind
from tests.accounts.factories import create_user
from tests.emails.helpers import get_last_email
from tests.notifications.factories import create_notification


@pytest.fixture
def subscriber() -> User:
    return create_user(alert_emails_enabled=True)


@pytest.fixture
def unsubscribe_url(subscriber: User) -> str:
    create_notification(subscriber, NotificationKind.LISTING_ALERT)
    return get_last_email()["List-Unsubscribe"].strip("<>")


def test_fetching_the_link_changes_nothing(
    client: FlaskClient, subscriber: User, unsubscribe_url: str
) -> None:
    response = client.get(unsubscribe_url)

    assert (response.status_code, subscriber.alert_emails_enabled) == (200, True)


def test_one_click_post_unsubscribes(
    client: FlaskClient, subscriber: User, unsubscribe_url: str
) -> None:
    client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert not subscriber.alert_emails_enabled


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_truncated_link_is_refused(client: FlaskClient, unsubscribe_url: str, method: str) -> None:
    assert client.open(unsubscribe_url[:-5], method=method).status_code == 404


def test_page_follows_the_browser_language(client: FlaskClient, unsubscribe_url: str) -> None:
    page = client.get(unsubscribe_url, headers={"Accept-Language": "es-MX"})

    assert "¿Dejar de recibir ofertas?" in page.text


def test_order_email_has_no_unsubscribe_header(subscriber: User) -> None:
    create_notification(subscriber)

    assert "List-Unsubscribe" not in get_last_email()
