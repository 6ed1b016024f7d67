from typing import Any

import pytest
from flask import Flask

from lastloaf.database import db
from lastloaf.gateways.payment import PaymentGateway, PaymentIntent
from lastloaf.orders.locks import lock_order
from lastloaf.orders.models import Order
from lastloaf.orders.payment_sync import sync_payment
from lastloaf.orders.refunds import refund_by_support
from tests.orders.factories import create_paid_order, create_pending_order


@pytest.mark.parametrize("method_name", ["create_payment_intent", "get_payment_intent"])
def test_processor_is_called_outside_any_transaction(
    monkeypatch: pytest.MonkeyPatch, payment_gateway: PaymentGateway, method_name: str
) -> None:
    call_processor = getattr(payment_gateway, method_name)
    transaction_states = []

    def record_transaction_state(*args: str, **kwargs: Any) -> PaymentIntent:
        transaction_states.append(db.session().in_transaction())
        return call_processor(*args, **kwargs)

    monkeypatch.setattr(payment_gateway, method_name, record_transaction_state)

    sync_payment(create_pending_order())

    assert transaction_states == [False]


def test_lock_reloads_what_another_transaction_changed(app: Flask) -> None:
    order = create_paid_order()
    assert (order.status, order.refunds) == ("paid", [])
    with app.app_context():
        refund_by_support(db.session.get_one(Order, order.id), "Complaint")

    lock_order(order)

    assert (order.status, order.refundable_cents) == ("refunded", 0)
