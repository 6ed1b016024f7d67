"""Retries and timeouts, against a server that gives scripted responses."""

import threading
from collections.abc import Iterator

import pytest
from flask import Flask, request
from flask.typing import ResponseReturnValue

from dev.live_stack.processes import HOST, find_free_port
from lastloaf.gateways.payment import PaymentProcessorUnavailableError, PaymentRequestRejectedError
from lastloaf.gateways.payment_stripe_http import StripeHttpClient
from tests.servers import serve_app

SUCCESS = ({"id": "pi_1"}, 200)


class ScriptedProcessor:
    def __init__(self) -> None:
        self.responses = []
        self.idempotency_keys = []
        self.retry_delays = []
        self.url = ""

    def handle_request(self) -> ResponseReturnValue:
        self.idempotency_keys.append(request.headers["Idempotency-Key"])
        response = self.responses.pop(0)
        return response() if callable(response) else response

    def send_request(self, *responses: object) -> dict[str, str]:
        self.responses = list(responses)
        client = StripeHttpClient(self.url, "secret-key", self.retry_delays.append)
        return client.post("/v1/objects", {}, "key")


@pytest.fixture
def processor() -> Iterator[ScriptedProcessor]:
    processor = ScriptedProcessor()
    app = Flask(__name__)
    app.post("/v1/objects")(processor.handle_request)
    with serve_app(app) as processor.url:
        yield processor


def test_request_goes_through_the_environments_proxy(
    processor: ScriptedProcessor, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setenv("http_proxy", processor.url)
    monkeypatch.setenv("no_proxy", "")
    processor.url = f"http://{HOST}:{find_free_port()}"

    assert processor.send_request(SUCCESS) == {"id": "pi_1"}


@pytest.mark.parametrize(
    "response",
    [
        ({}, 409),
        ({}, 429),
        ({}, 500),
        ("<html>Bad gateway</html>", 502),
        ('{"id": "truncat', 200),
        ({}, 400, {"Stripe-Should-Retry": "true"}),
    ],
)
def test_transient_failure_is_retried_with_the_same_key(
    processor: ScriptedProcessor, response: ResponseReturnValue
) -> None:
    assert processor.send_request(response, SUCCESS) == {"id": "pi_1"}
    assert processor.idempotency_keys == ["key", "key"]


def test_processor_can_forbid_a_retry(processor: ScriptedProcessor) -> None:
    with pytest.raises(PaymentProcessorUnavailableError):
        processor.send_request(({}, 500, {"Stripe-Should-Retry": "false"}), SUCCESS)


def test_retries_back_off_and_end(processor: ScriptedProcessor) -> None:
    with pytest.raises(PaymentProcessorUnavailableError):
        processor.send_request(({}, 503), ({}, 503), ({}, 503), SUCCESS)

    first_delay, second_delay = processor.retry_delays
    assert 0 < first_delay <= second_delay


def test_unanswered_request_times_out(
    processor: ScriptedProcessor, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr("lastloaf.gateways.payment_stripe_http.READ_TIMEOUT_SECONDS", 0.05)
    test_finished = threading.Event()

    def wait_for_test_end() -> ResponseReturnValue:
        test_finished.wait()
        return SUCCESS

    with pytest.raises(PaymentProcessorUnavailableError, match="ReadTimeout"):
        processor.send_request(*[wait_for_test_end] * 3)
    test_finished.set()


def test_invalid_key_is_an_outage_rather_than_a_rejection(processor: ScriptedProcessor) -> None:
    with pytest.raises(PaymentProcessorUnavailableError):
        processor.send_request(({"error": {"type": "invalid_request_error"}}, 401))


def test_error_message_omits_the_embedded_intent(processor: ScriptedProcessor) -> None:
    error = {"type": "card_error", "payment_intent": {"client_secret": "pi_1_secret_2"}}

    with pytest.raises(PaymentRequestRejectedError) as error_info:
        processor.send_request(({"error": error}, 402))

    assert "secret" not in str(error_info.value)
