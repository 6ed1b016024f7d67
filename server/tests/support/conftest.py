import pytest

from lastloaf.accounts.models import User
from tests.accounts.factories import create_agent, create_user


@pytest.fixture
def user() -> User:
    return create_user()


@pytest.fixture
def agent() -> User:
    return create_agent()
