from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, Uuid, event, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lastloaf.database import Entity, get_current_time
from lastloaf.listings.photo_urls import PhotoSize, build_card_photo_url, build_photo_url
from lastloaf.listings.search_text import build_search_text
from lastloaf.money import divide_half_up
from lastloaf.stores.models import Store


class Category(StrEnum):
    MEALS = "meals"
    BAKERY = "bakery"
    GROCERY = "grocery"
    DRINKS = "drinks"
    OTHER = "other"


class ListingStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    PAUSED = "paused"
    SOLD_OUT = "soldOut"
    EXPIRED = "expired"


class DietTag(StrEnum):
    VEGETARIAN = "vegetarian"
    VEGAN = "vegan"
    HALAL = "halal"
    KOSHER = "kosher"


class ExpiryType(StrEnum):
    USE_BY = "useBy"
    BEST_BEFORE = "bestBefore"


# Predicates of the partial indexes. Queries reuse them as text, because a prepared statement
# cannot use a partial index when the status is a bind parameter.
IS_ACTIVE = text("listings.status = 'active'")
IS_CURRENT = text("listings.status IN ('active', 'paused', 'soldOut')")
IS_UNEXPIRED = text("listings.status <> 'expired'")


class Photo(Entity):
    __tablename__ = "photos"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # NULL once a listing has used the photo: orders show it after the listing is gone.
    expires_at: Mapped[datetime | None]


def calculate_percent_saved(original_price_cents: int, price_cents: int) -> int:
    return divide_half_up(100 * (original_price_cents - price_cents), original_price_cents)


def build_location_index(name: str, *columns: str) -> Index:
    return Index(
        name,
        *(text("point(lng, lat)") if column == "location" else column for column in columns),
        postgresql_using="gist",
        postgresql_where=IS_ACTIVE,
        # The default signature of 12 bytes saturates and would match every query.
        postgresql_ops={"search_text": "gist_trgm_ops(siglen=256)"},
    )


class Listing(Entity):
    __tablename__ = "listings"
    __table_args__ = (
        CheckConstraint("quantity_left BETWEEN 0 AND quantity_total", name="quantity_left"),
        CheckConstraint("0 < price_cents AND price_cents < original_price_cents", name="price"),
        CheckConstraint("pickup_start < pickup_end", name="pickup_window"),
        Index(None, "store_id", "pickup_start", "id"),
        Index(
            "ix_listings_unexpired",
            "store_id",
            "id",
            postgresql_include=["status", "pickup_start"],
            postgresql_where=IS_UNEXPIRED,
        ),
        Index(None, "available_until", postgresql_where=IS_CURRENT),
        build_location_index("ix_listings_location_pickup_start", "location", "pickup_start"),
        build_location_index("ix_listings_category_location", "category", "location"),
        build_location_index("ix_listings_location_search_text", "location", "search_text"),
    )

    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[Category]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    original_price_cents: Mapped[int]
    price_cents: Mapped[int]
    currency: Mapped[str]
    quantity_total: Mapped[int]
    quantity_left: Mapped[int]
    pickup_start: Mapped[datetime]
    pickup_end: Mapped[datetime]
    available_until: Mapped[datetime]
    status: Mapped[ListingStatus]
    # NULL means "not provided"; an empty list declares that there are none.
    allergens: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    may_contain_allergens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    diet_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    expiry_date: Mapped[date | None]
    expiry_type: Mapped[ExpiryType | None]
    # The listing that this one was relisted or scheduled from.
    source_listing_id: Mapped[UUID | None]
    published_at: Mapped[datetime | None]
    # Orders refer to listings, so deletion only sets this and the status `expired`.
    deleted_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )
    # Copied from the store, so that nearby search reads one index. See copy_search_fields.
    lat: Mapped[float]
    lng: Mapped[float]
    search_text: Mapped[str]

    store: Mapped[Store] = relationship()

    @property
    def cover_photo_id(self) -> UUID | None:
        return self.photo_ids[0] if self.photo_ids else None

    @property
    def card_photo_url(self) -> str | None:
        return build_card_photo_url(self.cover_photo_id)

    @property
    def photo_urls(self) -> list[str]:
        return [build_photo_url(photo_id, PhotoSize.FULL) for photo_id in self.photo_ids]

    @property
    def percent_saved(self) -> int:
        return calculate_percent_saved(self.original_price_cents, self.price_cents)

    def copy_search_fields(self) -> None:
        self.lat = self.store.lat
        self.lng = self.store.lng
        self.search_text = build_search_text(self.title, self.store.name)


@event.listens_for(Listing, "before_insert")
def initialize_search_fields(mapper: object, connection: object, listing: Listing) -> None:
    listing.copy_search_fields()
