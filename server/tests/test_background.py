import pytest
from celery import Task
from flask import Flask

from lastloaf.accounts.tasks import send_email_link
from lastloaf.notifications.tasks import deliver_notifications, resend_notifications
from lastloaf.orders.tasks import cancel_timed_out_orders
from lastloaf.payments.tasks import send_refund


@pytest.mark.parametrize(
    ("task", "expected_queue"),
    [
        (deliver_notifications, "notifications"),
        (resend_notifications, "notifications"),
        (send_email_link, "notifications"),
        (send_refund, "default"),
        (cancel_timed_out_orders, "default"),
    ],
    ids=["delivery", "resend", "sign-in link", "refund", "deadline"],
)
def test_emails_do_not_share_a_queue_with_refunds_and_deadlines(
    app: Flask, task: Task, expected_queue: str
) -> None:
    route = app.extensions["celery"].amqp.router.route({}, task.name)

    assert route["queue"].name == expected_queue
