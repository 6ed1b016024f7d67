from collections.abc import Iterator

import pytest
from flask import Flask

from dev.live_stack.stack import LiveStack
from lastloaf.config import Config


@pytest.fixture(scope="module")
def stack(
    app: Flask, config: Config, tmp_path_factory: pytest.TempPathFactory
) -> Iterator[LiveStack]:
    """The production processes, not yet started, on this test run's database and sandbox."""
    with LiveStack(
        config.database_url,
        config.redis_url,
        tmp_path_factory.mktemp("stack"),
        api_worker_count=1,
        settings={"SECRET_KEY": config.secret_key, "PAYMENT_API_URL": config.payment_api_url},
    ) as live_stack:
        yield live_stack
