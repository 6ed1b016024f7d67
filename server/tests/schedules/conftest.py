from datetime import datetime

import pytest

from tests.accounts.factories import build_auth_headers
from tests.listings.factories import create_listing
from tests.schedules.factories import SCHEDULE_BODY
from tests.stores.factories import create_store


@pytest.fixture
def store(time_machine):
    """A Berlin store at 09:00 on Friday 2027-03-26. Daylight saving starts on the Sunday."""
    time_machine.move_to(datetime.fromisoformat("2027-03-26T08:00Z"))
    return create_store(time_zone="Europe/Berlin")


@pytest.fixture
def listing(store):
    return create_listing(store, allergens=["gluten"])


@pytest.fixture
def send_request(client, store):
    def send_as_owner(method, path, **body):
        return client.open(path, method=method, json=body, headers=build_auth_headers(store.owner))

    return send_as_owner


@pytest.fixture
def post_schedule(send_request, store, listing):
    def post_body(**changes):
        body = SCHEDULE_BODY | {"listingId": str(listing.id)} | changes
        return send_request("POST", f"/stores/{store.id}/schedules", **body)

    return post_body
