import pytest

from lastloaf.accounts.models import User
from lastloaf.database import get_current_time
from tests.accounts.factories import create_user


@pytest.fixture
def verified_user() -> User:
    return create_user(password="a verified password", email_verified_at=get_current_time())
