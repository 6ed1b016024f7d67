from datetime import timedelta
from io import BytesIO
from typing import Any

from PIL import Image

from lastloaf.database import get_current_time
from tests.accounts.factories import build_auth_headers, create_user
from tests.stores.factories import SAN_FRANCISCO


def format_time_in(**duration):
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


def post_listing(client, store, **overrides):
    headers = build_auth_headers(store.owner)
    return client.post(
        f"/stores/{store.id}/listings", json=build_listing_body() | overrides, headers=headers
    )


def patch_listing(client, listing, **changes):
    headers = build_auth_headers(listing.store.owner)
    return client.patch(f"/listings/{listing.id}", json=changes, headers=headers)


def get_as_buyer(client, path, **query):
    return client.get(path, query_string=query, headers=build_auth_headers(create_user()))


def get_nearby(client, **query):
    return get_as_buyer(client, "/listings", **SAN_FRANCISCO | {"radiusKm": 25} | query)


def build_image_bytes(image_format="JPEG", image=None, **options):
    output = BytesIO()
    (image or Image.new("RGB", (120, 80), "red")).save(output, image_format, **options)
    return output.getvalue()


def upload_photo(client, owner, content=None, file_name="photo.jpg"):
    file = BytesIO(build_image_bytes() if content is None else content)
    return client.post(
        "/photos", data={"file": (file, file_name)}, headers=build_auth_headers(owner)
    )
