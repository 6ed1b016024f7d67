from collections.abc import Callable
from email import message_from_bytes, policy
from email.message import EmailMessage

import pytest

from lastloaf.config import Config
from lastloaf.emails.rendering import Content, build_email
from tests.emails.helpers import get_html_body, get_text_body

MARKUP = "<b>Tom & Jo's</b>"


def build_received_email(title: str = "Title", body: str = "Body") -> EmailMessage:
    message = build_email("ada@example.com", "en", Content(title, body))
    return message_from_bytes(message.as_bytes(), policy=policy.default)


@pytest.mark.parametrize("get_body", [get_html_body, get_text_body])
def test_each_part_has_the_social_links(
    config: Config, get_body: Callable[[EmailMessage], str]
) -> None:
    [(_, url)] = config.social_links

    assert url in get_body(build_received_email())


def test_html_part_escapes_markup() -> None:
    html = get_html_body(build_received_email(body=MARKUP))

    assert "&lt;b&gt;Tom &amp; Jo&#39;s&lt;/b&gt;" in html


def test_text_part_keeps_markup_literal() -> None:
    assert MARKUP in get_text_body(build_received_email(body=MARKUP))


def test_subject_is_joined_into_one_line() -> None:
    assert build_received_email(title="Café\r\nBcc: bob")["Subject"] == "Café Bcc: bob"


def test_subject_does_not_decode_an_encoded_word() -> None:
    assert "utf-8?q?=0A" in build_received_email(title="=?utf-8?q?=0A?=")["Subject"]


def test_unsubscribe_header_is_not_folded() -> None:
    url = f"https://example.com/{'a' * 150}"

    message = build_email("ada@example.com", "en", Content("Title", "Body", unsubscribe_url=url))

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in message.as_bytes()
