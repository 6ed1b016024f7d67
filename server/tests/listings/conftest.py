from collections.abc import Iterator

import pytest

from lastloaf.listings.signals import offer_announced


@pytest.fixture
def announced_reasons() -> Iterator[list[str]]:
    reasons = []
    with offer_announced.connected_to(lambda listing, reason: reasons.append(reason)):
        yield reasons
