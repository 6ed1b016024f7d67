"""A device token is an installation id that the app generates. It is not a credential."""

import re

from lastloaf.errors import InvalidFieldError

DEVICE_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_.:-]{1,200}")


def is_device_token(value: object) -> bool:
    return isinstance(value, str) and DEVICE_TOKEN_PATTERN.fullmatch(value) is not None


def validate_device_token(token: str) -> str:
    if not is_device_token(token):
        message = f"token does not match {DEVICE_TOKEN_PATTERN.pattern}"
        raise InvalidFieldError("token", "invalid", message)
    return token
