from collections.abc import Iterator
from datetime import timedelta

import pytest
from flask import Flask, request
from flask.typing import ResponseReturnValue
from time_machine import TimeMachineFixture

from dev.sandbox.client import SandboxClient
from dev.sandbox.webhooks import deliver_due_events
from lastloaf.database import get_current_time
from lastloaf.gateways.payment import PaymentGateway, WebhookEvent, WebhookSubject
from tests.sandbox.factories import create_intent
from tests.servers import serve_app


class WebhookReceiver:
    def __init__(self, payment_gateway: PaymentGateway) -> None:
        self.payment_gateway = payment_gateway
        self.events = []
        self.status_code = 204

    def receive_event(self) -> ResponseReturnValue:
        self.events.append(self.payment_gateway.parse_webhook(request.get_data(), request.headers))
        return "", self.status_code


@pytest.fixture
def receiver(
    sandbox_app: Flask, payment_gateway: PaymentGateway, monkeypatch: pytest.MonkeyPatch
) -> Iterator[WebhookReceiver]:
    receiver = WebhookReceiver(payment_gateway)
    app = Flask(__name__)
    app.post("/webhooks/payments")(receiver.receive_event)
    with serve_app(app) as url, sandbox_app.app_context():
        monkeypatch.setitem(sandbox_app.config, "API_URL", url)
        yield receiver


def test_payment_sends_a_signed_event(
    receiver: WebhookReceiver, payment_gateway: PaymentGateway, sandbox: SandboxClient
) -> None:
    intent = create_intent(payment_gateway)
    sandbox.pay(intent.client_secret)

    deliver_due_events()

    assert receiver.events == [WebhookEvent(WebhookSubject.PAYMENT_INTENT, intent.id)]


@pytest.mark.parametrize(("status_code", "expected_count"), [(204, 1), (503, 2)])
def test_only_a_refused_event_is_retried(
    receiver: WebhookReceiver,
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    time_machine: TimeMachineFixture,
    status_code: int,
    expected_count: int,
) -> None:
    receiver.status_code = status_code
    sandbox.pay(create_intent(payment_gateway).client_secret)
    deliver_due_events()

    time_machine.move_to(get_current_time() + timedelta(minutes=1))
    deliver_due_events()

    assert len(receiver.events) == expected_count


@pytest.mark.parametrize(
    ("fault_name", "expected_count"), [("webhook_drop_rate", 0), ("webhook_repeat_rate", 2)]
)
def test_fault_changes_the_delivery_count(
    receiver: WebhookReceiver,
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    fault_name: str,
    expected_count: int,
) -> None:
    sandbox.set_faults(**{fault_name: 1})
    sandbox.pay(create_intent(payment_gateway).client_secret)

    deliver_due_events()

    assert len(receiver.events) == expected_count


def test_reorder_fault_delivers_a_later_event_first(
    receiver: WebhookReceiver,
    payment_gateway: PaymentGateway,
    sandbox: SandboxClient,
    time_machine: TimeMachineFixture,
) -> None:
    time_machine.move_to(get_current_time(), tick=False)
    sandbox.set_faults(webhook_reorder_rate=1, fault_limit=1)
    first_intent, second_intent = create_intent(payment_gateway), create_intent(payment_gateway)
    sandbox.pay(first_intent.client_secret)
    sandbox.pay(second_intent.client_secret)

    deliver_due_events()
    time_machine.shift(timedelta(minutes=1))
    deliver_due_events()

    assert [event.object_id for event in receiver.events] == [second_intent.id, first_intent.id]
