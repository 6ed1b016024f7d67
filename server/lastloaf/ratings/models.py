from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from lastloaf.database import Base, get_current_time

MIN_STARS = 1
MAX_STARS = 5


class Rating(Base):
    """The buyer's rating of a completed order. The store's columns hold the totals."""

    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint(f"stars BETWEEN {MIN_STARS} AND {MAX_STARS}", name="stars"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    stars: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
