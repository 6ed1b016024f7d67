"""Typed settings, read from environment variables of the same name in upper case."""

from collections.abc import Mapping
from dataclasses import MISSING, dataclass, fields
from decimal import Decimal
from pathlib import Path
from typing import Literal, cast

from flask import current_app
from sqlalchemy import URL, make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
MIN_SECRET_KEY_LENGTH = 32
SMTP_SECURITY_MODES = ("starttls", "tls", "none")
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
    smtp_security: str = "starttls"
    smtp_username: str | None = None
    smtp_password: str | None = None
    social_links: tuple[tuple[str, str], ...] = ()
    app_link_prefix: str = "lastloaf://"
    tile_file: Path = SERVER_DIRECTORY / "data" / "san-francisco.mbtiles"
    database_pool_size: int = 10
    trusted_proxy_count: int = 0
    ratelimit_enabled: bool = True
    # Entry points set these two; they have no environment variable.
    socket_async_mode: Literal["gevent", "threading"] = "gevent"
    socket_allowed_origins: tuple[str, ...] = ()

    @property
    def redis_key_prefix(self) -> str:
        """Separate deployments that share a Redis server; pub/sub ignores database numbers."""
        return f"{self.database_url.database}:"


def load_config(environment: Mapping[str, str]) -> Config:
    """Build a Config from `environment`, raising ConfigError for a missing or invalid value."""
    required_names = [field.name.upper() for field in fields(Config) if field.default is MISSING]
    if missing_names := [name for name in required_names if not environment.get(name)]:
        raise ConfigError(f"missing environment variables: {', '.join(missing_names)}")

    config = Config(
        secret_key=environment["SECRET_KEY"],
        database_url=parse_database_url(environment["DATABASE_URL"]),
        redis_url=environment["REDIS_URL"],
        public_url=environment["PUBLIC_URL"].rstrip("/"),
        photo_directory=Path(environment["PHOTO_DIRECTORY"]).resolve(),
        platform_fee_percent=Decimal(environment["PLATFORM_FEE_PERCENT"]),
        payment_api_url=environment["PAYMENT_API_URL"].rstrip("/"),
        payment_secret_key=environment["PAYMENT_SECRET_KEY"],
        payment_publishable_key=environment["PAYMENT_PUBLISHABLE_KEY"],
        payment_webhook_secret=environment["PAYMENT_WEBHOOK_SECRET"],
        payment_account_webhook_secret=environment["PAYMENT_ACCOUNT_WEBHOOK_SECRET"],
        payment_platform_countries=tuple(
            code.strip().upper() for code in environment["PAYMENT_PLATFORM_COUNTRIES"].split(",")
        ),
        smtp_host=environment["SMTP_HOST"],
        email_from=environment["EMAIL_FROM"],
        smtp_port=int(environment.get("SMTP_PORT", Config.smtp_port)),
        smtp_security=environment.get("SMTP_SECURITY", Config.smtp_security),
        smtp_username=environment.get("SMTP_USERNAME"),
        smtp_password=environment.get("SMTP_PASSWORD"),
        social_links=tuple(
            (network, url)
            for network in SOCIAL_NETWORKS
            if (url := environment.get(f"SOCIAL_{network.upper()}_URL"))
        ),
        app_link_prefix=environment.get("APP_LINK_PREFIX", Config.app_link_prefix),
        tile_file=Path(environment.get("TILE_FILE", Config.tile_file)),
        database_pool_size=int(environment.get("DATABASE_POOL_SIZE", Config.database_pool_size)),
        trusted_proxy_count=int(environment.get("TRUSTED_PROXY_COUNT", Config.trusted_proxy_count)),
        ratelimit_enabled=environment.get("RATELIMIT_ENABLED", "true").lower() != "false",
    )
    if len(config.secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters")
    if not 0 <= config.platform_fee_percent < 100:
        raise ConfigError(f"PLATFORM_FEE_PERCENT {config.platform_fee_percent} is not in [0, 100)")
    if config.smtp_security not in SMTP_SECURITY_MODES:
        raise ConfigError(f"SMTP_SECURITY {config.smtp_security} is not in {SMTP_SECURITY_MODES}")
    return config


def parse_database_url(url: str) -> URL:
    return make_url(url).set(drivername="postgresql+psycopg")


def get_config() -> Config:
    return cast(Config, current_app.extensions["config"])
