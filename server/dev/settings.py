"""Development values for the server's settings. dev/stack/settings.js supplies the addresses."""

import os
from dataclasses import replace

from dev.sandbox import keys
from lastloaf.config import Config, load_config

DEVELOPMENT_DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "PLATFORM_FEE_PERCENT": "10",
    "EMAIL_FROM": "Lastloaf <hello@example.com>",
    "SOCIAL_INSTAGRAM_URL": "https://example.com/instagram",
    "SOCIAL_FACEBOOK_URL": "https://example.com/facebook",
    "SOCIAL_TIKTOK_URL": "https://example.com/tiktok",
}

# Not overridable, so that development never reaches a real processor or mail server.
LOCAL_SERVICE_SETTINGS = {
    "PAYMENT_SECRET_KEY": keys.SECRET_KEY,
    "PAYMENT_PUBLISHABLE_KEY": keys.PUBLISHABLE_KEY,
    "PAYMENT_WEBHOOK_SECRET": keys.WEBHOOK_SECRET,
    "PAYMENT_ACCOUNT_WEBHOOK_SECRET": keys.ACCOUNT_WEBHOOK_SECRET,
    "PAYMENT_PLATFORM_COUNTRIES": "US",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SECURITY": "none",
    "SMTP_USERNAME": "",
    "SMTP_PASSWORD": "",
}


def get_preview_origin() -> str:
    return os.environ["PREVIEW_URL"]


def load_development_config() -> Config:
    config = load_config({**DEVELOPMENT_DEFAULTS, **os.environ, **LOCAL_SERVICE_SETTINGS})
    return replace(config, socket_allowed_origins=(get_preview_origin(),))
