"""The gazetteer: reference data that only `flask load-gazetteer` writes."""

from sqlalchemy import ARRAY, Index, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.database import Base
from lastloaf.geo.points import Point


class Located:
    name: Mapped[str]
    region: Mapped[str]
    region_code: Mapped[str]
    country_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class Town(Located, Base):
    __tablename__ = "towns"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, sort_order=-1)
    population: Mapped[int]
    time_zone: Mapped[str]


Index("ix_towns_point", func.point(Town.lng, Town.lat), postgresql_using="gist")


class TownName(Base):
    __tablename__ = "town_names"

    search_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Not a foreign key: checking one for each of a million rows would slow the load.
    town_id: Mapped[int] = mapped_column(primary_key=True)
    is_alternate: Mapped[bool]


class Postcode(Located, Base):
    __tablename__ = "postcodes"

    search_key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    country_code: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]


class Country(Base):
    __tablename__ = "countries"

    code: Mapped[str] = mapped_column(primary_key=True)
    time_zones: Mapped[list[str]] = mapped_column(ARRAY(Text))
