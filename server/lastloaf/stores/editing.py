"""Creating and updating a store for its owner. Both commit."""

from typing import Any

from lastloaf.accounts.locks import lock_current_user
from lastloaf.accounts.models import Role, User
from lastloaf.database import db
from lastloaf.errors import ConflictError, InvalidFieldError
from lastloaf.geo.points import Point
from lastloaf.stores.models import Store
from lastloaf.stores.phones import normalize_phone
from lastloaf.stores.queries import find_store_by_owner, lock_store_for_editing
from lastloaf.stores.regions import resolve_changed_region, resolve_region
from lastloaf.stores.signals import store_updated


def create_store(
    owner: User,
    *,
    point: Point,
    phone: str,
    country_code: str | None = None,
    time_zone: str | None = None,
    **fields: Any,
) -> Store:
    lock_current_user(owner)
    if find_store_by_owner(owner):
        raise ConflictError(f"user {owner.id} already has a store", code="storeAlreadyExists")
    region = resolve_region(point, country_code, time_zone)
    store = Store(
        owner=owner,
        point=point,
        phone=normalize_phone(phone, region.country_code),
        **region._asdict(),
        **fields,
    )
    validate_default_window(store)
    owner.grant_role(Role.OPERATOR)
    db.session.add(store)
    db.session.commit()
    return store


def update_store(
    store: Store, *, country_code: str | None = None, time_zone: str | None = None, **changes: Any
) -> Store:
    lock_store_for_editing(store)
    if changes.get("address", store.address) != store.address and "point" not in changes:
        raise InvalidFieldError("point", "required", "a changed address requires point")
    point = changes.get("point", store.point)
    region = resolve_changed_region(store, point, country_code, time_zone)
    if "phone" in changes:
        changes["phone"] = normalize_phone(changes["phone"], region.country_code)

    for name, value in (changes | region._asdict()).items():
        setattr(store, name, value)
    validate_default_window(store)
    store_updated.send(store)
    db.session.commit()
    return store


def validate_default_window(store: Store) -> None:
    # An end before the start is valid: the window ends on the next day.
    if store.default_pickup_end == store.default_pickup_start:
        message = f"defaultPickupEnd equals defaultPickupStart {store.default_pickup_start}"
        raise InvalidFieldError("defaultPickupEnd", "pickupEndNotAfterStart", message)
