from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from PIL import Image
from time_machine import TimeMachineFixture

from lastloaf.database import db
from lastloaf.listings.erasure import erase_catalog
from lastloaf.listings.photos import delete_expired_photos
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers, create_user
from tests.listings.helpers import build_image_bytes, get_as_buyer, post_listing, upload_photo
from tests.responses import get_error
from tests.stores.factories import create_store


@pytest.fixture
def store() -> Store:
    return create_store()


@pytest.fixture
def photo_url(client: FlaskClient, store: Store) -> str:
    return upload_photo(client, store.owner).json["url"]


def test_heic_named_jpg_is_served_as_jpeg(client: FlaskClient, store: Store) -> None:
    url = upload_photo(client, store.owner, build_image_bytes("HEIF"), "IMG_1.jpg").json["url"]

    assert client.get(url).data.startswith(b"\xff\xd8\xff")


def test_photo_is_cached_as_immutable(client: FlaskClient, photo_url: str) -> None:
    assert client.get(photo_url).cache_control.immutable


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        (b"not a photo", (422, "unsupportedPhoto")),
        (bytes(21 * 1024 * 1024), (413, "payloadTooLarge")),
        (build_image_bytes("PNG", Image.new("1", (8001, 8000))), (413, "photoTooLarge")),
    ],
    ids=["text", "bytes", "pixels"],
)
def test_invalid_upload_is_refused(
    client: FlaskClient, store: Store, content: bytes, expected_error: tuple[int, str]
) -> None:
    response = upload_photo(client, store.owner, content)

    assert get_error(response) == expected_error


def test_upload_may_exceed_the_json_body_limit(client: FlaskClient, store: Store) -> None:
    content = build_image_bytes() + bytes(1024 * 1024)

    assert upload_photo(client, store.owner, content).status_code == 201


def test_upload_requires_a_file(client: FlaskClient, store: Store) -> None:
    response = client.post("/photos", headers=build_auth_headers(store.owner))

    assert response.json["fields"] == {"file": "required"}


def test_buyer_cannot_upload(client: FlaskClient) -> None:
    assert upload_photo(client, create_user()).status_code == 403


def test_listing_serves_its_card_photo(client: FlaskClient, store: Store, photo_url: str) -> None:
    listing = post_listing(client, store, photoUrls=[photo_url]).json

    assert client.get(listing["cardPhotoUrl"]).mimetype == "image/jpeg"


def test_listing_takes_four_photos_at_most(
    client: FlaskClient, store: Store, photo_url: str
) -> None:
    response = post_listing(client, store, photoUrls=[photo_url] * 5)

    assert response.json["fields"] == {"photoUrls": "tooLong"}


def test_photo_of_another_operator_is_unknown(client: FlaskClient, photo_url: str) -> None:
    response = post_listing(client, create_store(), photoUrls=[photo_url])

    assert response.json["fields"] == {"photoUrls": "unknownPhoto"}


@pytest.mark.parametrize(("age_hours", "expected_status_code"), [(23, 200), (25, 404)])
def test_unused_photo_is_deleted_after_a_day(
    client: FlaskClient,
    photo_url: str,
    time_machine: TimeMachineFixture,
    age_hours: int,
    expected_status_code: int,
) -> None:
    time_machine.move_to(timedelta(hours=age_hours))

    delete_expired_photos()

    assert client.get(photo_url).status_code == expected_status_code


def test_photo_outlives_its_deleted_listing(
    client: FlaskClient, store: Store, photo_url: str, time_machine: TimeMachineFixture
) -> None:
    listing = post_listing(client, store, photoUrls=[photo_url]).json
    client.delete(f"/listings/{listing['id']}", headers=build_auth_headers(store.owner))
    time_machine.move_to(timedelta(days=2))

    delete_expired_photos()

    assert client.get(photo_url).status_code == 200


@pytest.mark.parametrize("resource", ["store", "listing", "photo"])
def test_erased_catalog_is_not_found(
    client: FlaskClient, store: Store, photo_url: str, resource: str
) -> None:
    listing = post_listing(client, store, photoUrls=[photo_url]).json
    paths = {
        "store": f"/stores/{store.id}",
        "listing": f"/listings/{listing['id']}",
        "photo": photo_url,
    }

    erase_catalog(store.owner)
    db.session.commit()
    delete_expired_photos()

    assert get_as_buyer(client, paths[resource]).status_code == 404
