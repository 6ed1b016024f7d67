from datetime import timedelta
from io import BytesIO
from typing import Any

from lastloaf.database import db, get_current_time
from lastloaf.listings.models import Category, Listing, ListingStatus
from lastloaf.listings.photos import attach_photos, create_photo
from lastloaf.stores.models import Store
from tests.listings.helpers import build_image_bytes
from tests.stores.factories import create_store


def create_listing(store: Store | None = None, **columns: Any) -> Listing:
    store = store or create_store()
    now = get_current_time()
    defaults = {
        "title": "Sourdough loaf",
        "category": Category.BAKERY,
        "original_price_cents": 1000,
        "price_cents": 400,
        "currency": store.currency,
        "quantity_total": 5,
        "pickup_start": now + timedelta(hours=1),
        "status": ListingStatus.ACTIVE,
    }
    values = defaults | columns
    values.setdefault("quantity_left", values["quantity_total"])
    values.setdefault("pickup_end", values["pickup_start"] + timedelta(hours=2))
    values.setdefault("available_until", values["pickup_end"])
    values.setdefault("published_at", None if values["status"] == ListingStatus.DRAFT else now)
    listing = Listing(store=store, **values)
    db.session.add(listing)
    db.session.commit()
    return listing


def create_listing_with_photo(store: Store) -> Listing:
    photo_ids = [create_photo(store.owner, BytesIO(build_image_bytes())).id]
    attach_photos(store.owner_id, photo_ids)
    return create_listing(store, photo_ids=photo_ids)
