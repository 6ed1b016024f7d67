import pytest

from tests.contract.marketplace import Marketplace, create_marketplace


@pytest.fixture
def marketplace() -> Marketplace:
    return create_marketplace()
