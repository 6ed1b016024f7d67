"""The pages that emails link to. Mail clients drop links with an app's own URL scheme."""

from http import HTTPStatus

from flask import Response, request

from lastloaf.config import get_config
from lastloaf.emails.rendering import Action, Content, render_page
from lastloaf.emails.translations import translate
from lastloaf.languages import Language

HTML_RESPONSE = {"schema": {"type": "string"}, "content_type": "text/html"}


def build_page_url(path: str) -> str:
    return f"{get_config().public_url}/links/{path}"


def build_app_url(path: str) -> str:
    return f"{get_config().app_link_prefix}{path}"


def render_link_page(
    page_name: str,
    action_url: str | None = None,
    *,
    is_form: bool = False,
    status: HTTPStatus = HTTPStatus.OK,
) -> Response:
    """Render the catalog's `pages.<page_name>` text in the browser's language."""
    language = request.accept_languages.best_match(list(Language), default=Language.EN)

    def translate_part(part: str) -> str:
        return translate(language, f"pages.{page_name}.{part}")

    action = Action(translate_part("action"), action_url, is_form) if action_url else None
    content = Content(translate_part("title"), translate_part("body"), action)
    return render_page(language, content, status)


def render_invalid_link_page() -> Response:
    return render_link_page("invalid_link", status=HTTPStatus.NOT_FOUND)
