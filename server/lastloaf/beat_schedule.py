"""Every periodic task and its interval. Each one finds its work by querying PostgreSQL."""

from datetime import timedelta
from typing import Any

from celery import Task

from lastloaf.accounts.tasks import resend_email_links
from lastloaf.follows.tasks import resend_offer_alerts
from lastloaf.listings import tasks as listing_tasks
from lastloaf.notifications.tasks import resend_notifications
from lastloaf.orders import tasks as order_tasks
from lastloaf.payments import tasks as payment_tasks
from lastloaf.schedules.tasks import publish_due_schedules
from lastloaf.support.tasks import escalate_failed_refunds

PERIODIC_TASKS: "list[tuple[Task[[], Any], timedelta]]" = [
    (listing_tasks.expire_listings, timedelta(minutes=1)),
    (listing_tasks.delete_expired_photos, timedelta(minutes=10)),
    (resend_email_links, timedelta(seconds=5)),
    (resend_notifications, timedelta(seconds=5)),
    (order_tasks.cancel_timed_out_orders, timedelta(seconds=30)),
    (order_tasks.send_confirmation_reminders, timedelta(minutes=1)),
    (order_tasks.send_ready_reminders, timedelta(minutes=1)),
    (order_tasks.mark_no_shows, timedelta(minutes=1)),
    (order_tasks.refund_unfulfilled_orders, timedelta(minutes=1)),
    (payment_tasks.resend_refunds, timedelta(seconds=10)),
    (payment_tasks.resend_intent_cancellations, timedelta(seconds=10)),
    (resend_offer_alerts, timedelta(seconds=30)),
    (publish_due_schedules, timedelta(seconds=30)),
    (escalate_failed_refunds, timedelta(seconds=30)),
]


def build_beat_schedule() -> dict[str, dict[str, object]]:
    # `expires` stops runs from piling up while no worker is consuming them.
    return {
        task.name: {
            "task": task.name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        for task, interval in PERIODIC_TASKS
    }
