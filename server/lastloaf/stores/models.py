from datetime import date, time
from enum import StrEnum
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lastloaf.accounts.models import User
from lastloaf.database import Entity
from lastloaf.geo.points import Point
from lastloaf.money import divide_half_up


class StoreType(StrEnum):
    SHOP = "shop"
    CAFE = "cafe"
    BAKERY = "bakery"
    GROCER = "grocer"


class StoreStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    SUSPENDED = "suspended"


class Store(Entity):
    __tablename__ = "stores"

    # NULL once the owner deletes the account; the row stays because orders refer to it.
    owner_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    name: Mapped[str]
    type: Mapped[StoreType]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    phone: Mapped[str]
    country_code: Mapped[str]
    time_zone: Mapped[str]
    currency: Mapped[str]
    default_pickup_start: Mapped[time]
    default_pickup_end: Mapped[time]
    pickup_instructions: Mapped[str] = mapped_column(default="")
    payout_account_id: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[StoreStatus] = mapped_column(default=StoreStatus.DRAFT)
    # The first day on which schedules publish again, in store time.
    closed_until: Mapped[date | None]
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)

    owner: Mapped[User | None] = relationship()

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)

    @point.setter
    def point(self, point: Point) -> None:
        self.lat, self.lng = point.lat, point.lng

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def has_payout_account(self) -> bool:
        return self.payout_account_id is not None

    @property
    def rating_average(self) -> float | None:
        if self.rating_count == 0:
            return None
        return divide_half_up(10 * self.rating_sum, self.rating_count) / 10
