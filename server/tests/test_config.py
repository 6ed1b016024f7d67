import re

import pytest

from lastloaf.config import SERVER_DIRECTORY, ConfigError, load_config
from lastloaf.config_schema import EnvironmentSchema

REQUIRED_VARIABLES = {
    "SECRET_KEY": "k" * 32,
    "DATABASE_URL": "postgres://lastloaf:hunter2@db.example.com/lastloaf",
    "REDIS_URL": "redis://redis.example.com:6379/0",
    "PUBLIC_URL": "https://api.example.com/",
    "PHOTO_DIRECTORY": "/srv/photos",
    "PLATFORM_FEE_PERCENT": "7.5",
    "PAYMENT_API_URL": "https://payments.example.com",
    "PAYMENT_SECRET_KEY": "secret",
    "PAYMENT_PUBLISHABLE_KEY": "publishable",
    "PAYMENT_WEBHOOK_SECRET": "payments",
    "PAYMENT_ACCOUNT_WEBHOOK_SECRET": "accounts",
    "PAYMENT_PLATFORM_COUNTRIES": "de, FR",
    "SMTP_HOST": "smtp.example.com",
    "EMAIL_FROM": "Lastloaf <hello@example.com>",
}
VARIABLE_NAMES = [field.data_key for field in EnvironmentSchema().fields.values()]


def get_error_message(**variables: str) -> str:
    with pytest.raises(ConfigError) as error:
        load_config({**REQUIRED_VARIABLES, **variables})
    return str(error.value)


def test_public_url_loses_its_trailing_slash() -> None:
    assert load_config(REQUIRED_VARIABLES).public_url == "https://api.example.com"


def test_country_codes_ignore_case_and_spaces() -> None:
    assert load_config(REQUIRED_VARIABLES).payment_platform_countries == ("DE", "FR")


def test_database_url_selects_the_psycopg_driver() -> None:
    assert load_config(REQUIRED_VARIABLES).database_url.drivername == "postgresql+psycopg"


def test_empty_optional_variable_takes_its_default() -> None:
    assert load_config({**REQUIRED_VARIABLES, "SMTP_PORT": ""}).smtp_port == 587


def test_social_links_come_from_their_variables() -> None:
    config = load_config({**REQUIRED_VARIABLES, "SOCIAL_X_URL": "https://example.com/x"})

    assert config.social_links == (("x", "https://example.com/x"),)


def test_error_names_every_missing_variable() -> None:
    message = get_error_message(**dict.fromkeys(REQUIRED_VARIABLES, " "))

    assert set(re.findall(r"(\w+): Must be set", message)) == set(REQUIRED_VARIABLES)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("DATABASE_URL", "localhost"),
        ("DATABASE_URL", "mysql://db.example.com/lastloaf"),
        ("DATABASE_URL", "postgresql://db.example.com:port/lastloaf"),
        ("DATABASE_URL", "postgresql://db.example.com"),
        ("REDIS_URL", "localhost:6379"),
        ("PUBLIC_URL", "api.example.com"),
        ("PUBLIC_URL", "https://example.com/api"),
        ("PHOTO_DIRECTORY", __file__),
        ("PLATFORM_FEE_PERCENT", "10%"),
        ("PLATFORM_FEE_PERCENT", "NaN"),
        ("PLATFORM_FEE_PERCENT", "100"),
        ("PAYMENT_PUBLISHABLE_KEY", REQUIRED_VARIABLES["PAYMENT_SECRET_KEY"]),
        ("PAYMENT_PLATFORM_COUNTRIES", "Germany"),
        ("EMAIL_FROM", "Lastloaf"),
        ("SMTP_PORT", "smtp"),
        ("SMTP_SECURITY", "ssl"),
        ("SOCIAL_TIKTOK_URL", "@lastloaf"),
        ("APP_LINK_PREFIX", "lastloaf"),
        ("TILE_FILE", "absent.mbtiles"),
        ("DATABASE_POOL_SIZE", "0"),
        ("TRUSTED_PROXY_COUNT", "-1"),
        ("RATELIMIT_ENABLED", "sometimes"),
        ("LOG_LEVEL", "verbose"),
    ],
)
def test_error_names_a_malformed_variable(name: str, value: str) -> None:
    assert f"{name}: " in get_error_message(**{name: value})


def test_error_does_not_repeat_a_password() -> None:
    assert "hunter2" not in get_error_message(DATABASE_URL="postgresql://user:hunter2")


@pytest.mark.parametrize("path", [".env.example", "../docs/configuration.md"])
def test_every_variable_is_documented(path: str) -> None:
    text = (SERVER_DIRECTORY / path).read_text()

    assert [name for name in VARIABLE_NAMES if name not in text] == []
