"""Signals for the orders package. They are sent outside any transaction."""

from blinker import Namespace

namespace = Namespace()

# The sender is the id of an intent that succeeded before it could be canceled.
payment_intent_succeeded = namespace.signal("payment-intent-succeeded")

# The sender is the id of the refund's order.
refund_status_changed = namespace.signal("refund-status-changed")
