from celery import shared_task

from lastloaf.support import failed_refunds


@shared_task
def escalate_failed_refunds() -> None:
    failed_refunds.escalate_failed_refunds()
