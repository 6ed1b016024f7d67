"""scrypt hashing of passwords and sign-in codes, on a thread so that sockets stay responsive."""

import unicodedata

from werkzeug.security import check_password_hash, generate_password_hash

from lastloaf.native_threads import run_in_thread


def hash_password(password: str) -> str:
    return run_in_thread(lambda: generate_password_hash(normalize_password(password)))


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check `password`, taking as long without a hash so that timing reveals no account."""
    if password_hash is None:
        hash_password(password)
        return False
    return run_in_thread(lambda: check_password_hash(password_hash, normalize_password(password)))


def normalize_password(password: str) -> str:
    """Keyboards encode accented letters differently; NFKC makes them compare equal."""
    return unicodedata.normalize("NFKC", password)
