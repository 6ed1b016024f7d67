"""Validation that involves several fields of a listing, its store or the current time."""

from datetime import datetime, time, timedelta

from lastloaf.database import get_current_time
from lastloaf.errors import ConflictError, InvalidFieldError
from lastloaf.listings.models import ExpiryType, Listing
from lastloaf.stores.models import Store, StoreStatus
from lastloaf.stores.windows import MIN_PICKUP_LEAD_TIME, PickupWindow, convert_to_utc


def validate_listing(listing: Listing) -> None:
    """Check the rules that hold for a listing in every status."""
    if listing.price_cents >= listing.original_price_cents:
        raise InvalidFieldError(
            "priceCents",
            "priceNotBelowOriginal",
            f"priceCents {listing.price_cents} is not below "
            f"originalPriceCents {listing.original_price_cents}",
        )
    validate_window(PickupWindow(listing.pickup_start, listing.pickup_end))
    if listing.available_until > listing.pickup_end:
        raise InvalidFieldError(
            "availableUntil",
            "availableAfterPickupEnd",
            f"availableUntil {listing.available_until} is after pickupEnd {listing.pickup_end}",
        )
    if listing.expiry_date is not None and listing.expiry_type is None:
        raise InvalidFieldError("expiryType", "required", "expiryDate requires expiryType")
    if ends_after_use_by(listing, listing.pickup_end):
        raise InvalidFieldError(
            "pickupEnd",
            "pickupAfterUseBy",
            f"pickupEnd {listing.pickup_end} is after the use-by date {listing.expiry_date}",
        )


def validate_window(window: PickupWindow) -> None:
    if window.end <= window.start:
        message = f"pickupEnd {window.end} is not after pickupStart {window.start}"
        raise InvalidFieldError("pickupEnd", "pickupEndNotAfterStart", message)


def validate_lead_time(pickup_start: datetime) -> None:
    earliest_start = get_current_time() + MIN_PICKUP_LEAD_TIME
    if pickup_start < earliest_start:
        message = f"pickupStart {pickup_start} is before the earliest start {earliest_start}"
        raise InvalidFieldError("pickupStart", "pickupTooSoon", message)


def validate_still_available(listing: Listing) -> None:
    if listing.available_until <= get_current_time():
        message = f"availableUntil {listing.available_until} has passed"
        raise InvalidFieldError("availableUntil", "availableUntilPassed", message)


def require_active_store(store: Store) -> None:
    if store.status is not StoreStatus.ACTIVE:
        message = f"store {store.id} is {store.status} and cannot publish listings"
        raise ConflictError(message, code="storeNotActive")


def ends_after_use_by(listing: Listing, pickup_end: datetime) -> bool:
    """A use-by date lasts until the following midnight in store time."""
    if listing.expiry_date is None or listing.expiry_type is not ExpiryType.USE_BY:
        return False
    next_date = listing.expiry_date + timedelta(days=1)
    return pickup_end > convert_to_utc(listing.store, next_date, time.min)
