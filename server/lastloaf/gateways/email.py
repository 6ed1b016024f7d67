"""The interface for sending email, and its SMTP implementation."""

import smtplib
import ssl
from contextlib import closing, suppress
from dataclasses import dataclass, field
from email.message import EmailMessage
from typing import Protocol

from lastloaf.config_schema import SmtpSecurity


class EmailUnavailableError(Exception):
    """The message was not accepted, and a later attempt may succeed."""


class EmailRejectedError(Exception):
    """The recipient was refused permanently."""


class EmailGateway(Protocol):
    def send(self, message: EmailMessage) -> None:
        """Send `message`, or raise EmailUnavailableError or EmailRejectedError."""


def is_invalid_recipient_reply(reply_code: int, reply_text: bytes) -> bool:
    """Return whether a reply to RCPT TO refuses the address itself, so that no retry can succeed.

    530 and the enhanced codes 5.7.x, such as "relay access denied", refuse this client for every
    recipient until its configuration is fixed. 552 is a full mailbox.
    """
    return reply_code >= 500 and reply_code not in (530, 552) and not reply_text.startswith(b"5.7.")


@dataclass(frozen=True)
class SmtpEmailGateway:
    host: str
    port: int
    security: SmtpSecurity = SmtpSecurity.STARTTLS
    username: str | None = None
    password: str | None = field(default=None, repr=False)
    timeout_seconds: float = 10

    def send(self, message: EmailMessage) -> None:
        # Server replies quote the recipient's address, so errors carry reply codes only.
        try:
            self._transmit_message(message)
        except smtplib.SMTPRecipientsRefused as error:
            reply_code, reply_text = min(error.recipients.values())
            is_permanent = is_invalid_recipient_reply(reply_code, reply_text)
            error_type = EmailRejectedError if is_permanent else EmailUnavailableError
            raise error_type(f"SMTP server refused the recipient with {reply_code=}") from None
        except smtplib.SMTPResponseException as error:
            raise EmailUnavailableError(
                f"SMTP server {self.host}:{self.port} replied with code {error.smtp_code}"
            ) from None
        except OSError as error:
            raise EmailUnavailableError(f"SMTP server {self.host}:{self.port}: {error!r}") from None

    def _transmit_message(self, message: EmailMessage) -> None:
        with closing(self._open_connection()) as connection:
            if self.security == SmtpSecurity.STARTTLS:
                connection.starttls(context=ssl.create_default_context())
            if self.username:
                connection.login(self.username, self.password or "")
            connection.send_message(message)
            # The message is already accepted: a failed QUIT must not cause a duplicate.
            with suppress(OSError):
                connection.quit()

    def _open_connection(self) -> smtplib.SMTP:
        if self.security == SmtpSecurity.TLS:
            # smtplib's own default context does not verify certificates.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                self.host, self.port, timeout=self.timeout_seconds, context=context
            )
        return smtplib.SMTP(self.host, self.port, timeout=self.timeout_seconds)
