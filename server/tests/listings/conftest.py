import pytest

from lastloaf.listings.signals import offer_announced


@pytest.fixture
def announced_reasons():
    reasons = []
    with offer_announced.connected_to(lambda listing, reason: reasons.append(reason)):
        yield reasons
