"""Typed settings, read from environment variables of the same name in upper case."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path
from typing import Literal, cast

from flask import current_app
from marshmallow import ValidationError
from sqlalchemy import URL, make_url

from lastloaf.config_schema import SOCIAL_NETWORKS, EnvironmentSchema, SmtpSecurity

SERVER_DIRECTORY = Path(__file__).parent.parent


class ConfigError(Exception):
    """A setting is missing or invalid."""


# repr=False keeps the secrets out of tracebacks and logs.
@dataclass(frozen=True, kw_only=True, repr=False)
class Config:
    secret_key: str
    database_url: URL
    redis_url: str
    public_url: str
    photo_directory: Path
    platform_fee_percent: Decimal
    payment_api_url: str
    payment_secret_key: str
    payment_publishable_key: str
    payment_webhook_secret: str
    payment_account_webhook_secret: str
    payment_platform_countries: tuple[str, ...]
    smtp_host: str
    email_from: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: str | None = None
    social_links: tuple[tuple[str, str], ...] = ()
    app_link_prefix: str = "lastloaf://"
    tile_file: Path = SERVER_DIRECTORY / "data" / "san-francisco.mbtiles"
    database_pool_size: int = 10
    trusted_proxy_count: int = 0
    ratelimit_enabled: bool = True
    log_level: str = "INFO"
    # Entry points set these two; they have no environment variable.
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
    socket_allowed_origins: tuple[str, ...] = ()

    @property
    def redis_key_prefix(self) -> str:
        """Separate deployments that share a Redis server; pub/sub ignores database numbers."""
        return f"{self.database_url.database}:"


def load_config(environment: Mapping[str, str]) -> Config:
    """Build a Config, raising ConfigError with every missing or invalid variable."""
    variables = {name: value.strip() for name, value in environment.items() if value.strip()}
    try:
        settings = EnvironmentSchema().load(variables)
    except ValidationError as error:
        problems = [f"  {name}: {messages[0]}" for name, messages in error.messages_dict.items()]
        raise ConfigError("\n".join(["Invalid environment variables:", *problems])) from None

    database_url = parse_database_url(settings.pop("database_url"))
    social_links = tuple(
        (network, url)
        for network in SOCIAL_NETWORKS
        if (url := settings.pop(f"social_{network}_url", None))
    )
    return Config(**settings, database_url=database_url, social_links=social_links)


def parse_database_url(url: str) -> URL:
    return make_url(url).set(drivername="postgresql+psycopg")


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
