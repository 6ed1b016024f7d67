from uuid import UUID

from celery import shared_task

from lastloaf.follows.alerts import deliver_offer_alert
from lastloaf.follows.models import OfferAlert


@shared_task
def send_offer_alert(alert_id: str) -> None:
    deliver_offer_alert(UUID(alert_id))


@shared_task
def resend_offer_alerts() -> None:
    OfferAlert.enqueue_due_rows(send_offer_alert)
