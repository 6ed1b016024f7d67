from lastloaf.background import enqueue_after_commit
from lastloaf.database import db
from lastloaf.payments.models import IntentCancellation
from lastloaf.payments.tasks import send_intent_cancellation


def add_intent_cancellation(payment_intent_id: str) -> None:
    """Add a cancellation to the caller's transaction. It is sent after that transaction commits."""
    cancellation = IntentCancellation(payment_intent_id=payment_intent_id)
    db.session.add(cancellation)
    db.session.flush()
    enqueue_after_commit(send_intent_cancellation, str(cancellation.id))
