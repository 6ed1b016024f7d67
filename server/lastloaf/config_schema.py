"""Parsing and validation of the environment variables. No message repeats a value."""

import re
from email.utils import parseaddr
from enum import StrEnum
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate, validates_schema
from redis.connection import parse_url as parse_redis_url
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SOCIAL_NETWORKS = (
    "instagram",
    "facebook",
    "tiktok",
    "x",
    "youtube",
    "linkedin",
    "mastodon",
    "bluesky",
)
LOG_LEVELS = ("DEBUG", "INFO", "WARNING", "ERROR")


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


validate_http_url = validate.URL(
    schemes={"http", "https"}, require_tld=False, error="Must be an http:// or https:// URL."
)


def validate_database_url(text: str) -> None:
    message = "Must have the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE."
    try:
        url = make_url(text)
    except (ArgumentError, ValueError):
        raise ValidationError(message) from None
    if url.get_backend_name() not in ("postgres", "postgresql") or not url.database:
        raise ValidationError(message)


def validate_redis_url(text: str) -> None:
    message = "Must have the form redis://:PASSWORD@HOST:PORT/DATABASE, or use rediss://."
    try:
        options = parse_redis_url(text)  # type: ignore[no-untyped-call]
    except ValueError:
        raise ValidationError(message) from None
    if "host" not in options:
        raise ValidationError(message)


def parse_origin(text: str) -> str:
    origin = validate_http_url(text).rstrip("/")
    if any(urlsplit(origin)[2:]):
        raise ValidationError("Must have no path, query or fragment.")
    return origin


def parse_country_codes(text: str) -> tuple[str, ...]:
    codes = tuple(text.replace(",", " ").upper().split())
    if not codes or not all(re.fullmatch("[A-Z]{2}", code) for code in codes):
        raise ValidationError("Must be two-letter country codes, separated by commas.")
    return codes


def validate_sender(text: str) -> None:
    validate.Email(error="Must have the form NAME <USER@DOMAIN>.")(parseaddr(text)[1])


def parse_directory(text: str) -> Path:
    if Path(text).is_file():
        raise ValidationError("Must be a directory, not a file.")
    return Path(text).resolve()


def parse_existing_file(text: str) -> Path:
    if not Path(text).is_file():
        raise ValidationError("Must be the path of an existing file.")
    return Path(text)


class EnvironmentSchema(Schema):
    """Config's fields, plus one `social_<network>_url` per network. Config holds the defaults."""

    class Meta:
        unknown = EXCLUDE
        include = {  # noqa: RUF012
            f"social_{network}_url": fields.String(validate=validate_http_url)
            for network in SOCIAL_NETWORKS
        }

    secret_key = fields.String(required=True, validate=validate.Length(min=32))
    database_url = fields.String(required=True, validate=validate_database_url)
    redis_url = fields.String(required=True, validate=validate_redis_url)
    public_url = fields.Function(required=True, deserialize=parse_origin)
    photo_directory = fields.Function(required=True, deserialize=parse_directory)
    platform_fee_percent = fields.Decimal(
        required=True, validate=validate.Range(0, 100, max_inclusive=False)
    )
    payment_api_url = fields.Function(required=True, deserialize=parse_origin)
    payment_secret_key = fields.String(required=True)
    payment_publishable_key = fields.String(required=True)
    payment_webhook_secret = fields.String(required=True)
    payment_account_webhook_secret = fields.String(required=True)
    payment_platform_countries = fields.Function(required=True, deserialize=parse_country_codes)
    smtp_host = fields.String(required=True)
    email_from = fields.String(required=True, validate=validate_sender)
    smtp_port = fields.Integer(validate=validate.Range(1, 65535))
    smtp_security = fields.Enum(SmtpSecurity, by_value=fields.String)
    smtp_username = fields.String()
    smtp_password = fields.String()
    app_link_prefix = fields.String(
        validate=validate.Regexp(r"[a-z][\w+.-]*://(\S*/)?$", error="Must end in :// or /.")
    )
    tile_file = fields.Function(deserialize=parse_existing_file)
    database_pool_size = fields.Integer(validate=validate.Range(min=1))
    trusted_proxy_count = fields.Integer(validate=validate.Range(min=0))
    ratelimit_enabled = fields.Boolean()
    log_level = fields.String(validate=validate.OneOf(LOG_LEVELS))

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_name.upper()
        field_obj.error_messages["required"] = "Must be set."

    @validates_schema
    def validate_publishable_key(self, settings: dict[str, Any], **kwargs: Any) -> None:
        if settings["payment_publishable_key"] == settings["payment_secret_key"]:
            message = "Must differ from PAYMENT_SECRET_KEY, because it is sent to phones."
            raise ValidationError(message, "PAYMENT_PUBLISHABLE_KEY")
