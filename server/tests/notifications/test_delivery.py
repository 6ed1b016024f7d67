from collections.abc import Callable
from contextlib import AbstractContextManager
from datetime import timedelta
from email.message import EmailMessage
from unittest.mock import patch
from uuid import uuid4

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.gateways import Gateways
from lastloaf.gateways.email import EmailRejectedError
from lastloaf.gateways.push import PushUnavailableError
from lastloaf.notifications.messages import build_notification_email
from lastloaf.notifications.models import Notification, NotificationKind, NotificationStatus
from lastloaf.notifications.outbox import add_notification, add_notifications
from lastloaf.notifications.tasks import deliver_notifications, resend_notifications
from lastloaf.retries import LEASE_DURATION
from tests.accounts.factories import build_auth_headers, create_user
from tests.concurrency import run_concurrently
from tests.notifications.factories import ORDER_DATA, create_notification, create_user_with_device
from tests.outages import simulate_broker_outage, simulate_smtp_failure


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)


@pytest.fixture
def count_messages(gateways: Gateways) -> Callable[[], dict[str, int]]:
    return lambda: {"push": len(gateways.push.messages), "email": len(gateways.email.messages)}


def acknowledge_notification(
    client: FlaskClient, notification: Notification, user: User
) -> TestResponse:
    path = f"/notifications/{notification.id}/acknowledge"
    return client.post(path, headers=build_auth_headers(user))


def test_user_without_a_device_is_emailed_at_once(
    count_messages: Callable[[], dict[str, int]],
) -> None:
    create_notification(create_user())

    assert count_messages() == {"push": 0, "email": 1}


def test_user_who_disabled_push_is_emailed_at_once(
    count_messages: Callable[[], dict[str, int]],
) -> None:
    create_notification(create_user_with_device(push_enabled=False))

    assert count_messages() == {"push": 0, "email": 1}


def test_unreachable_push_gateway_falls_back_to_email(
    gateways: Gateways, count_messages: Callable[[], dict[str, int]]
) -> None:
    with patch.object(gateways.push, "error", PushUnavailableError()):
        create_notification(create_user_with_device())

    assert count_messages() == {"push": 0, "email": 1}


@pytest.mark.parametrize(("seconds", "email_count"), [(29, 0), (30, 1)])
def test_unacknowledged_push_is_emailed_after_30_seconds(
    time_machine: TimeMachineFixture,
    count_messages: Callable[[], dict[str, int]],
    seconds: int,
    email_count: int,
) -> None:
    create_notification(create_user_with_device())
    time_machine.shift(timedelta(seconds=seconds))

    resend_notifications()

    assert count_messages() == {"push": 1, "email": email_count}


def test_acknowledged_push_is_not_emailed(
    client: FlaskClient,
    time_machine: TimeMachineFixture,
    count_messages: Callable[[], dict[str, int]],
) -> None:
    user = create_user_with_device()
    acknowledge_notification(client, create_notification(user), user)
    time_machine.shift(timedelta(minutes=5))

    resend_notifications()

    assert count_messages() == {"push": 1, "email": 0}


def test_another_user_cannot_acknowledge_a_notification(client: FlaskClient) -> None:
    notification = create_notification(create_user_with_device())

    assert acknowledge_notification(client, notification, create_user()).status_code == 404


def test_receipt_is_never_pushed(count_messages: Callable[[], dict[str, int]]) -> None:
    create_notification(create_user_with_device(), NotificationKind.RECEIPT)

    assert count_messages() == {"push": 0, "email": 1}


@pytest.mark.parametrize(("is_opted_in", "email_count"), [(False, 0), (True, 1)])
def test_listing_alert_email_is_opt_in(
    count_messages: Callable[[], dict[str, int]], is_opted_in: bool, email_count: int
) -> None:
    user = create_user(alert_emails_enabled=is_opted_in)

    create_notification(user, NotificationKind.LISTING_ALERT)

    assert count_messages()["email"] == email_count


def test_rolled_back_notification_is_not_sent(count_messages: Callable[[], dict[str, int]]) -> None:
    add_notification(create_user().id, NotificationKind.READY, uuid4(), ORDER_DATA)
    db.session.rollback()

    db.session.commit()

    assert count_messages()["email"] == 0


def test_fan_out_skips_deleted_users(count_messages: Callable[[], dict[str, int]]) -> None:
    user_ids = [create_user().id, None, uuid4(), create_user().id]

    add_notifications(user_ids, NotificationKind.READY, uuid4(), ORDER_DATA)
    db.session.commit()

    assert count_messages()["email"] == 2


@pytest.mark.parametrize("simulate_outage", [simulate_broker_outage, simulate_smtp_failure])
def test_notification_is_sent_after_an_outage(
    time_machine: TimeMachineFixture,
    count_messages: Callable[[], dict[str, int]],
    simulate_outage: Callable[[], AbstractContextManager[None]],
) -> None:
    with simulate_outage():
        create_notification(create_user())
    time_machine.shift(timedelta(seconds=5))

    resend_notifications()

    assert count_messages()["email"] == 1


@pytest.mark.parametrize(("attempt_count", "delay_seconds"), [(2, 10), (3, 20), (500, 320)])
def test_retry_delay_doubles_up_to_a_limit(attempt_count: int, delay_seconds: int) -> None:
    with simulate_broker_outage():
        notification = create_notification(create_user())
    notification.attempt_count = attempt_count - 1
    db.session.commit()

    with simulate_smtp_failure():
        resend_notifications()

    db.session.refresh(notification)
    assert notification.next_attempt_at == get_current_time() + timedelta(seconds=delay_seconds)


def test_rejected_address_fails_the_notification() -> None:
    with simulate_smtp_failure(EmailRejectedError):
        notification = create_notification(create_user())

    assert (notification.status, notification.next_attempt_at) == (NotificationStatus.FAILED, None)


def test_repeated_task_sends_once(count_messages: Callable[[], dict[str, int]]) -> None:
    notification = create_notification(create_user())

    deliver_notifications(str(notification.id))

    assert count_messages()["email"] == 1


@pytest.mark.parametrize(("elapsed", "email_count"), [(timedelta(), 0), (LEASE_DURATION, 1)])
def test_leased_row_is_sent_only_after_the_lease_ends(
    time_machine: TimeMachineFixture,
    count_messages: Callable[[], dict[str, int]],
    elapsed: timedelta,
    email_count: int,
) -> None:
    with simulate_broker_outage():
        notification = create_notification(create_user())
    Notification.acquire_lease(notification.id)
    time_machine.shift(elapsed)

    deliver_notifications(str(notification.id))

    assert count_messages()["email"] == email_count


def test_no_row_lock_is_held_during_smtp(gateways: Gateways) -> None:
    locked_ids = []

    def lock_notifications(message: EmailMessage) -> None:
        with db.engine.connect() as connection:
            statement = select(Notification.id).with_for_update(skip_locked=True)
            locked_ids.extend(connection.scalars(statement))

    with patch.object(gateways.email, "send", lock_notifications):
        notification = create_notification(create_user())

    assert locked_ids == [notification.id]


def test_concurrent_workers_send_once(count_messages: Callable[[], dict[str, int]]) -> None:
    with simulate_broker_outage():
        notification_id = str(create_notification(create_user()).id)

    run_concurrently(deliver_notifications, [notification_id] * 8)

    assert count_messages()["email"] == 1


def test_repeated_email_keeps_its_message_id(gateways: Gateways) -> None:
    user = create_user()
    notification = create_notification(user)

    repeated_email = build_notification_email(notification, user)

    assert repeated_email["Message-ID"] == gateways.email.messages[0]["Message-ID"]
