"""Signals for the orders package. They are sent outside any transaction."""

from blinker import Namespace

_signals = Namespace()

# The sender is the id of an intent that succeeded before it could be canceled.
payment_intent_succeeded = _signals.signal("payment-intent-succeeded")

# The sender is the id of the refund's order.
refund_status_changed = _signals.signal("refund-status-changed")
