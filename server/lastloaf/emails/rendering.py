"""One branded layout, rendered as an email or as the page that an email links to."""

from base64 import b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import parseaddr
from http import HTTPStatus
from importlib.resources import files
from uuid import UUID, uuid4

from flask import Response
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from lastloaf.config import get_config
from lastloaf.database import get_current_time
from lastloaf.emails.translations import translate

MASCOT_PNG = files("lastloaf.emails").joinpath("templates", "mascot.png").read_bytes()
MASCOT_CONTENT_ID = "mascot@lastloaf"
MAX_HEADER_LINE_LENGTH = 998
SOCIAL_NETWORK_NAMES = {"tiktok": "TikTok", "youtube": "YouTube", "linkedin": "LinkedIn"}
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src data:; style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
}

templates = Environment(
    loader=PackageLoader("lastloaf.emails"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


@dataclass(frozen=True, repr=False)
class Action:
    """A button. `is_form` makes it POST to `url`, which only a page can do."""

    label: str
    url: str
    is_form: bool = False


@dataclass(frozen=True)
class Content:
    title: str
    body: str
    action: Action | None = None
    line_items: Sequence[tuple[str, str]] = ()
    details: Sequence[tuple[str, str]] = ()
    footnote: str | None = None
    unsubscribe_url: str | None = None


def build_email(
    recipient: str, language: str, content: Content, message_id: UUID | None = None
) -> EmailMessage:
    """Build an email. Give its retries one `message_id`, so that mailboxes can drop duplicates."""
    sender = get_config().email_from
    sender_domain = parseaddr(sender)[1].rpartition("@")[2]
    message = EmailMessage(policy=SMTP.clone(cte_type="7bit"))
    message.set_content(render_layout("layout.txt", language, content))
    html = render_layout("layout.html", language, content, f"cid:{MASCOT_CONTENT_ID}")
    message.add_alternative(html, subtype="html")
    _, html_part = message.iter_parts()
    html_part.add_related(MASCOT_PNG, "image", "png", cid=f"<{MASCOT_CONTENT_ID}>")

    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = escape_header_text(content.title)
    message["Date"] = get_current_time()
    message["Message-ID"] = f"<{(message_id or uuid4()).hex}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if content.unsubscribe_url:
        message["List-Unsubscribe"] = f"<{content.unsubscribe_url}>"
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
        # Folding at 78 characters would split the URL into encoded words, which clients ignore.
        message.policy = message.policy.clone(max_line_length=MAX_HEADER_LINE_LENGTH)
    return message


def render_page(language: str, content: Content, status: HTTPStatus = HTTPStatus.OK) -> Response:
    mascot_url = f"data:image/png;base64,{b64encode(MASCOT_PNG).decode()}"
    html = render_layout("layout.html", language, content, mascot_url)
    return Response(html, status, PAGE_HEADERS, mimetype="text/html")


def render_layout(template_name: str, language: str, content: Content, mascot_url: str = "") -> str:
    social_links = [
        {"name": SOCIAL_NETWORK_NAMES.get(network, network.title()), "url": url}
        for network, url in get_config().social_links
    ]
    return templates.get_template(template_name).render(
        content=content,
        language=language,
        mascot_url=mascot_url,
        social_links=social_links,
        translate=translate,
    )


def escape_header_text(text: str) -> str:
    """Join `text` into one line, and break any `=?` that would start an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "=\N{WORD JOINER}?")
