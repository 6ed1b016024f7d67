"""What a buyer has rescued and saved, from the units that they collected and kept."""

from dataclasses import dataclass

from sqlalchemy import func, select

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.orders.models import IS_COMPLETED, Order


@dataclass(frozen=True)
class Saving:
    currency: str
    saved_cents: int


@dataclass(frozen=True)
class Impact:
    collected_item_count: int
    # The largest amount first.
    savings: list[Saving]


def calculate_impact(buyer: User) -> Impact:
    saved_cents = func.sum(Order.saved_cents)
    rows = db.session.execute(
        select(Order.currency, saved_cents, func.sum(Order.remaining_item_count))
        .where(Order.buyer_id == buyer.id, IS_COMPLETED)
        .group_by(Order.currency)
        .order_by(saved_cents.desc())
    ).all()
    return Impact(
        collected_item_count=sum(item_count for _, _, item_count in rows),
        savings=[Saving(currency, int(amount_cents)) for currency, amount_cents, _ in rows],
    )
