"""Demo stores and their listings."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.demo.accounts import sign_in
from dev.demo.client import ApiClient
from dev.demo.data import ACCOUNTS, PHOTO_DIRECTORY, Json
from dev.sandbox.client import SandboxClient
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.listings.models import Listing
from lastloaf.stores.models import Store, StoreStatus
from lastloaf.stores.queries import find_store_by_owner


def omit_keys(record: Json, *keys: str) -> Json:
    return {key: value for key, value in record.items() if key not in keys}


@dataclass(frozen=True)
class DemoStore:
    definition: Json
    model: Store
    operator: ApiClient
    is_new: bool

    @property
    def path(self) -> str:
        return f"/stores/{self.model.id}"

    @property
    def is_featured(self) -> bool:
        """Whether the demo operator login owns this store."""
        return self.operator.user.email == ACCOUNTS["logins"]["operator"]["email"]

    def find_latest_listing(self, title: str) -> Listing | None:
        return db.session.scalar(
            select(Listing)
            .filter_by(store_id=self.model.id, title=title, deleted_at=None)
            .order_by(Listing.pickup_end.desc())
            .limit(1)
            .execution_options(populate_existing=True)
        )

    def publish_listing(self, item: Json, pickup_start: datetime, pickup_end: datetime) -> Json:
        body = {
            **omit_keys(item, "photos", "daysUntilExpiry"),
            "photoUrls": self.get_photo_urls(item),
            "pickupStart": pickup_start.isoformat(),
            "pickupEnd": pickup_end.isoformat(),
            "status": "active",
        }
        if "daysUntilExpiry" in item:
            pickup_date = pickup_end.astimezone(self.model.zone_info).date()
            body["expiryDate"] = str(pickup_date + timedelta(days=item["daysUntilExpiry"]))
        return self.operator.post(f"{self.path}/listings", body)

    def get_photo_urls(self, item: Json) -> list[str]:
        """Reuse the photos of an earlier listing of `item`, or upload them."""
        if listing := self.find_latest_listing(item["title"]):
            return self.operator.get(f"/listings/{listing.id}")["photoUrls"]
        return [self.upload_photo(name) for name in item["photos"]]

    def upload_photo(self, name: str) -> str:
        with (PHOTO_DIRECTORY / f"{name}.jpg").open("rb") as file:
            return self.operator.send("POST", "/photos", data={"file": file})["url"]


def open_store(definition: Json) -> DemoStore:
    """Return the store of `definition`, first registering it and setting up payouts if needed."""
    operator = sign_in(definition["owner"])
    is_new = find_store_by_owner(operator.user) is None
    if is_new:
        operator.post("/stores", omit_keys(definition, "owner", "listings", "previousListings"))
    store = DemoStore(definition, find_store_by_owner(operator.user), operator, is_new)

    if store.model.status is StoreStatus.DRAFT:
        onboarding_url = operator.post(f"{store.path}/payout-onboarding")["url"]
        SandboxClient(get_config().payment_api_url).complete_onboarding(onboarding_url)
        operator.post(f"{store.path}/sync-payouts")
        db.session.refresh(store.model)
    return store
