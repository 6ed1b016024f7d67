"""The beat task of each order deadline."""

from celery import shared_task

from lastloaf.orders import deadlines


@shared_task
def cancel_timed_out_orders() -> None:
    deadlines.enforce_deadline(deadlines.PAYMENT_TIMEOUT)


@shared_task
def send_confirmation_reminders() -> None:
    deadlines.enforce_deadline(deadlines.CONFIRMATION_REMINDER)


@shared_task
def send_ready_reminders() -> None:
    deadlines.enforce_deadline(deadlines.READY_REMINDER)


@shared_task
def mark_no_shows() -> None:
    deadlines.enforce_deadline(deadlines.NO_SHOW)


@shared_task
def refund_unfulfilled_orders() -> None:
    deadlines.enforce_deadline(deadlines.UNFULFILLED_REFUND)
