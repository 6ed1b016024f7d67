import smtplib
import ssl
from collections.abc import Iterator
from email.message import EmailMessage
from smtplib import SMTPRecipientsRefused
from typing import Any
from unittest.mock import MagicMock, patch

import pytest

from lastloaf.config_schema import SmtpSecurity
from lastloaf.gateways.email import EmailRejectedError, EmailUnavailableError, SmtpEmailGateway

RECIPIENT = "ada@example.com"


@pytest.fixture
def smtp_class() -> Iterator[MagicMock]:
    with patch.object(smtplib, "SMTP", autospec=True) as smtp_class:
        yield smtp_class


def send_message(**settings: Any) -> None:
    SmtpEmailGateway("smtp.example.com", 587, **settings).send(EmailMessage())


def build_recipient_error(reply_code: int, enhanced_code: str = "5.1.1") -> SMTPRecipientsRefused:
    reply_text = f"{enhanced_code} <{RECIPIENT}>".encode()
    return smtplib.SMTPRecipientsRefused({RECIPIENT: (reply_code, reply_text)})


def test_connection_has_a_timeout(smtp_class: MagicMock) -> None:
    send_message(timeout_seconds=3)

    smtp_class.assert_called_once_with("smtp.example.com", 587, timeout=3)


def test_tls_starts_before_the_login(smtp_class: MagicMock) -> None:
    send_message(username="user", password="password")

    method_names = [name for name, _, _ in smtp_class.return_value.method_calls]
    assert method_names == ["starttls", "login", "send_message", "quit", "close"]


def test_starttls_verifies_the_certificate(smtp_class: MagicMock) -> None:
    send_message()

    context = smtp_class.return_value.starttls.call_args.kwargs["context"]
    assert context.verify_mode == ssl.CERT_REQUIRED


def test_implicit_tls_verifies_the_certificate() -> None:
    with patch.object(smtplib, "SMTP_SSL", autospec=True) as smtp_class:
        send_message(security=SmtpSecurity.TLS)

    assert smtp_class.call_args.kwargs["context"].verify_mode == ssl.CERT_REQUIRED


def test_failed_quit_is_not_a_failed_delivery(smtp_class: MagicMock) -> None:
    smtp_class.return_value.quit.side_effect = smtplib.SMTPServerDisconnected()

    send_message()

    smtp_class.return_value.send_message.assert_called_once()


@pytest.mark.parametrize(
    ("error", "expected_type"),
    [
        (build_recipient_error(550), EmailRejectedError),
        (build_recipient_error(450), EmailUnavailableError),
        (build_recipient_error(530), EmailUnavailableError),
        (build_recipient_error(552, "5.2.2"), EmailUnavailableError),
        (build_recipient_error(554, "5.7.1"), EmailUnavailableError),
        (smtplib.SMTPDataError(554, RECIPIENT.encode()), EmailUnavailableError),
        (smtplib.SMTPServerDisconnected(), EmailUnavailableError),
        (TimeoutError(), EmailUnavailableError),
    ],
)
def test_failure_is_classified_without_the_address(
    smtp_class: MagicMock, error: Exception, expected_type: type[Exception]
) -> None:
    smtp_class.return_value.send_message.side_effect = error

    with pytest.raises(expected_type, check=lambda raised: RECIPIENT not in str(raised)):
        send_message()
