from threading import get_native_id
from unittest.mock import patch

from lastloaf.accounts import passwords


def test_password_is_hashed_on_another_thread() -> None:
    with patch.object(passwords, "generate_password_hash", lambda password: get_native_id()):
        assert passwords.hash_password("password") != get_native_id()


def test_password_is_verified_on_another_thread() -> None:
    with patch.object(passwords, "check_password_hash", lambda *arguments: get_native_id()):
        assert passwords.verify_password("password", "hash") != get_native_id()
