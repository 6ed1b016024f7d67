from email.message import EmailMessage

from lastloaf.gateways import get_gateways


def get_last_email() -> EmailMessage:
    return get_gateways().email.messages[-1]


def get_text_body(message: EmailMessage) -> str:
    return message.get_body(("plain",)).get_content()


def get_html_body(message: EmailMessage) -> str:
    return message.get_body(("html",)).get_content()
