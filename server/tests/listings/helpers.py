from datetime import timedelta
from io import BytesIO
from typing import Any

from flask.testing import FlaskClient
from PIL import Image
from werkzeug.test import TestResponse

from lastloaf.accounts.models import User
from lastloaf.database import get_current_time
from lastloaf.listings.models import Listing
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers, create_user
from tests.stores.factories import SAN_FRANCISCO


def format_time_in(**duration: int) -> str:
    return (get_current_time() + timedelta(**duration)).isoformat()


def build_listing_body() -> dict[str, Any]:
    return {
        "title": "Sourdough loaf",
        "category": "bakery",
        "originalPriceCents": 1000,
        "priceCents": 400,
        "quantityTotal": 5,
        "pickupStart": format_time_in(hours=1),
        "pickupEnd": format_time_in(hours=3),
        "status": "active",
    }


def post_listing(client: FlaskClient, store: Store, **overrides: Any) -> TestResponse:
    headers = build_auth_headers(store.owner)
    return client.post(
        f"/stores/{store.id}/listings", json=build_listing_body() | overrides, headers=headers
    )


def patch_listing(client: FlaskClient, listing: Listing, **changes: Any) -> TestResponse:
    headers = build_auth_headers(listing.store.owner)
    return client.patch(f"/listings/{listing.id}", json=changes, headers=headers)


def get_as_buyer(client: FlaskClient, path: str, **query: Any) -> TestResponse:
    return client.get(path, query_string=query, headers=build_auth_headers(create_user()))


def get_nearby(client: FlaskClient, **query: Any) -> TestResponse:
    return get_as_buyer(client, "/listings", **SAN_FRANCISCO | {"radiusKm": 25} | query)


def build_image_bytes(
    image_format: str = "JPEG", image: Image.Image | None = None, **options: Any
) -> bytes:
    output = BytesIO()
    (image or Image.new("RGB", (120, 80), "red")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(
    client: FlaskClient, owner: User, content: bytes | None = None, file_name: str = "photo.jpg"
) -> TestResponse:
    file = BytesIO(build_image_bytes() if content is None else content)
    return client.post(
        "/photos", data={"file": (file, file_name)}, headers=build_auth_headers(owner)
    )
