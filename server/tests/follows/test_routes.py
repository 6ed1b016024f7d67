from uuid import uuid4

import pytest
from flask.testing import FlaskClient

from lastloaf.accounts.models import User
from tests.accounts.factories import build_auth_headers, create_user
from tests.follows.factories import create_follower
from tests.listings.factories import create_listing
from tests.stores.factories import create_store


def list_ids(client: FlaskClient, user: User, path: str) -> list[str]:
    return [item["id"] for item in client.get(path, headers=build_auth_headers(user)).json["items"]]


@pytest.mark.parametrize(
    ("methods", "is_following"),
    [([], False), (["PUT"], True), (["PUT", "PUT"], True), (["PUT", "DELETE", "DELETE"], False)],
)
def test_follow_state_is_the_last_request(
    client: FlaskClient, methods: list[str], is_following: bool
) -> None:
    path, headers = f"/stores/{create_store().id}/follow", build_auth_headers(create_user())

    responses = [client.open(path, method=method, headers=headers) for method in [*methods, "GET"]]

    assert {response.status_code for response in responses} == {200}
    assert responses[-1].json == {"isFollowing": is_following}


def test_following_an_unknown_store_is_a_404(client: FlaskClient) -> None:
    response = client.put(f"/stores/{uuid4()}/follow", headers=build_auth_headers(create_user()))

    assert response.status_code == 404


def test_followed_stores_are_paged_most_recent_first(client: FlaskClient) -> None:
    first_store, second_store = create_store(), create_store()
    user = create_follower(first_store, second_store)
    page = client.get("/following/stores?limit=1", headers=build_auth_headers(user)).json

    next_ids = list_ids(client, user, f"/following/stores?cursor={page['nextCursor']}")

    assert [page["items"][0]["id"], *next_ids] == [str(second_store.id), str(first_store.id)]


def test_following_lists_only_followed_stores_offers(client: FlaskClient) -> None:
    listing = create_listing()
    create_follower(create_listing().store)

    listing_ids = list_ids(client, create_follower(listing.store), "/following/listings")

    assert listing_ids == [str(listing.id)]


def test_following_applies_the_allergen_filter(client: FlaskClient) -> None:
    user = create_follower(create_listing(allergens=["milk"]).store)

    assert list_ids(client, user, "/following/listings?excludedAllergens=milk") == []
