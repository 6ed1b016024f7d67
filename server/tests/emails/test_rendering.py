from email import message_from_bytes, policy

import pytest

from lastloaf.emails.rendering import Content, build_email
from tests.emails.helpers import get_html_body, get_text_body

MARKUP = "<b>Tom & Jo's</b>"


def build_received_email(title="Title", body="Body"):
    message = build_email("ada@example.com", "en", Content(title, body))
    return message_from_bytes(message.as_bytes(), policy=policy.default)


@pytest.mark.parametrize("get_body", [get_html_body, get_text_body])
def test_each_part_has_the_social_links(config, get_body):
    [(_, url)] = config.social_links

    assert url in get_body(build_received_email())


def test_html_part_escapes_markup():
    html = get_html_body(build_received_email(body=MARKUP))

    assert "&lt;b&gt;Tom &amp; Jo&#39;s&lt;/b&gt;" in html


def test_text_part_keeps_markup_literal():
    assert MARKUP in get_text_body(build_received_email(body=MARKUP))


def test_subject_is_joined_into_one_line():
    assert build_received_email(title="Café\r\nBcc: bob")["Subject"] == "Café Bcc: bob"


def test_subject_does_not_decode_an_encoded_word():
    assert "utf-8?q?=0A" in build_received_email(title="=?utf-8?q?=0A?=")["Subject"]


def test_unsubscribe_header_is_not_folded():
    url = f"https://example.com/{'a' * 150}"

    message = build_email("ada@example.com", "en", Content("Title", "Body", unsubscribe_url=url))

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in message.as_bytes()
