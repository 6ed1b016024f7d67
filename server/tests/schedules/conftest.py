from collections.abc import Callable
from datetime import datetime
from typing import Any

import pytest
from flask.testing import FlaskClient
from time_machine import TimeMachineFixture
from werkzeug.test import TestResponse

from lastloaf.listings.models import Listing
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.schedules.factories import SCHEDULE_BODY
from tests.stores.factories import create_store


@pytest.fixture
def store(time_machine: TimeMachineFixture) -> Store:
    """A Berlin store at 09:00 on Friday 2027-03-26. Daylight saving starts on the Sunday."""
    time_machine.move_to(datetime.fromisoformat("2027-03-26T08:00Z"))
    return create_store(time_zone="Europe/Berlin")


@pytest.fixture
def listing(store: Store) -> Listing:
    return create_listing(store, allergens=["gluten"])


@pytest.fixture
def send_request(client: FlaskClient, store: Store) -> Callable[..., TestResponse]:
    def send_as_owner(method: str, path: str, **body: Any) -> TestResponse:
        return client.open(path, method=method, json=body, headers=build_auth_headers(store.owner))

    return send_as_owner


@pytest.fixture
def post_schedule(
    send_request: Callable[..., TestResponse], store: Store, listing: Listing
) -> Callable[..., TestResponse]:
    def post_body(**changes: Any) -> TestResponse:
        body = SCHEDULE_BODY | {"listingId": str(listing.id)} | changes
        return send_request("POST", f"/stores/{store.id}/schedules", **body)

    return post_body
