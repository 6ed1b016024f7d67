from datetime import time
from typing import Any
from uuid import uuid4

from lastloaf.accounts.models import Role
from lastloaf.database import db
from lastloaf.stores.models import Store, StoreStatus, StoreType
from tests.accounts.factories import create_user

SAN_FRANCISCO = {"lat": 37.77, "lng": -122.447}
STORE_BODY = {
    "name": "Corner Bakery",
    "type": "bakery",
    "address": "1500 Haight Street",
    "point": SAN_FRANCISCO,
    "phone": "+1 415 555 0132",
    "defaultPickupStart": "17:00",
    "defaultPickupEnd": "19:00",
}


def create_store(**columns: Any) -> Store:
    defaults = {
        "name": "Corner Bakery",
        "type": StoreType.BAKERY,
        "address": "1500 Haight Street, San Francisco",
        **SAN_FRANCISCO,
        "phone": "+14155550132",
        "country_code": "US",
        "time_zone": "America/Los_Angeles",
        "currency": "USD",
        "default_pickup_start": time(17),
        "default_pickup_end": time(19),
        "payout_account_id": f"acct_ready{uuid4().hex}",
        "status": StoreStatus.ACTIVE,
    }
    if "owner" not in columns:
        defaults["owner"] = create_user(roles=[Role.BUYER, Role.OPERATOR])
    store = Store(**defaults | columns)
    db.session.add(store)
    db.session.commit()
    return store
