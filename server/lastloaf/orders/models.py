"""Orders, their lines and their timeline."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from lastloaf.accounts.models import User
from lastloaf.database import Base, Entity, get_current_time
from lastloaf.gateways.payment import RefundStatus
from lastloaf.listings.models import ExpiryType
from lastloaf.listings.photo_urls import build_card_photo_url
from lastloaf.orders.amounts import Settlement
from lastloaf.payments.models import Refund
from lastloaf.stores.models import Store


class OrderStatus(StrEnum):
    PENDING_PAYMENT = "pendingPayment"
    PAID = "paid"
    CONFIRMED = "confirmed"
    READY = "ready"
    COMPLETED = "completed"
    CANCELLED = "cancelled"
    REJECTED = "rejected"
    NO_SHOW = "noShow"
    REFUNDED = "refunded"


class CancelReason(StrEnum):
    PAYMENT_FAILED = "paymentFailed"
    PAYMENT_TIMEOUT = "paymentTimeout"
    SOLD_OUT = "soldOut"
    BUYER = "buyer"
    ACCOUNT_DELETED = "accountDeleted"


# Paid and not yet collected.
OPEN_STATUSES = (OrderStatus.PAID, OrderStatus.CONFIRMED, OrderStatus.READY)
# The store keeps the payment, less any refunded lines.
SOLD_STATUSES = (*OPEN_STATUSES, OrderStatus.COMPLETED, OrderStatus.NO_SHOW)
# Any charge must be refunded in full.
VOID_STATUSES = (OrderStatus.CANCELLED, OrderStatus.REJECTED, OrderStatus.REFUNDED)

IS_OPEN = "status IN ('paid', 'confirmed', 'ready')"
# Queries reuse these as text, because a prepared statement cannot use a partial index when the
# status is a bind parameter. IS_UNSOLD is the complement of SOLD_STATUSES.
IS_COMPLETED = text("orders.status = 'completed'")
IS_UNSOLD = text("orders.status IN ('pendingPayment', 'cancelled', 'rejected', 'refunded')")


def build_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    return Index(f"ix_orders_{name}", *columns, postgresql_where=text(where), unique=unique)


class Order(Entity):
    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("buyer_id", "idempotency_key"),
        CheckConstraint("total_cents > 0 AND fee_cents BETWEEN 0 AND total_cents", name="amounts"),
        Index(None, "buyer_id", "created_at", "id"),
        # Reports read only these three indexes, as an account's rows are scattered over the table.
        Index(
            None,
            "store_id",
            "paid_at",
            "id",
            postgresql_include=["status", "total_cents", "fee_cents", "remaining_item_count"],
        ),
        Index(
            "ix_orders_completed_buyer",
            "buyer_id",
            postgresql_include=["currency", "saved_cents", "remaining_item_count"],
            postgresql_where=IS_COMPLETED,
        ),
        Index("ix_orders_unsold", "id", postgresql_where=IS_UNSOLD),
        Index(None, "store_id", "pickup_code"),
        build_partial_index("open_code", "store_id", "pickup_code", where=IS_OPEN, unique=True),
        build_partial_index("open_buyer", "buyer_id", "pickup_start", "id", where=IS_OPEN),
        build_partial_index(
            "open_store", "store_id", "status", "pickup_start", "number", where=IS_OPEN
        ),
        build_partial_index("open_pickup_end", "status", "pickup_end", where=IS_OPEN),
        build_partial_index("payment_timeout", "created_at", where="status = 'pendingPayment'"),
        build_partial_index(
            "confirmation_reminder",
            "pickup_start",
            where="status = 'paid' AND confirmation_reminder_sent_at IS NULL",
        ),
        build_partial_index(
            "ready_reminder",
            "pickup_start",
            where="status = 'confirmed' AND ready_reminder_sent_at IS NULL",
        ),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity(start=1001), unique=True)
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PENDING_PAYMENT)
    # NULL once the buyer has deleted their account.
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    store_id: Mapped[UUID] = mapped_column(ForeignKey("stores.id"))
    idempotency_key: Mapped[str]
    request_hash: Mapped[str]

    total_cents: Mapped[int]
    fee_cents: Mapped[int]
    currency: Mapped[str]
    # Sums over the items' unrefunded units. See update_item_totals.
    remaining_item_count: Mapped[int]
    saved_cents: Mapped[int] = mapped_column(BigInteger)
    payment_intent_id: Mapped[str | None] = mapped_column(unique=True)
    # A sold-out or late payment is charged, and refunded, without the order ever being paid.
    charged_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]

    # Copied at checkout, so that later edits of the store do not move the pickup.
    store_name: Mapped[str]
    store_address: Mapped[str]
    store_lat: Mapped[float]
    store_lng: Mapped[float]
    time_zone: Mapped[str]
    pickup_start: Mapped[datetime]
    pickup_end: Mapped[datetime]
    pickup_code: Mapped[str | None]

    cancel_reason: Mapped[CancelReason | None]
    reject_reason: Mapped[str | None]
    confirmation_reminder_sent_at: Mapped[datetime | None]
    ready_reminder_sent_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    buyer: Mapped[User | None] = relationship()
    store: Mapped[Store] = relationship(lazy="joined", innerjoin=True)
    items: Mapped[list["OrderItem"]] = relationship(
        back_populates="order", order_by="OrderItem.position"
    )
    timeline: Mapped[list["OrderEvent"]] = relationship(order_by="OrderEvent.id")
    refunds: Mapped[list[Refund]] = relationship(order_by=Refund.created_at, viewonly=True)

    @property
    def refunded_cents(self) -> int:
        return sum(
            refund.amount_cents
            for refund in self.refunds
            if refund.status is not RefundStatus.FAILED
        )

    @property
    def refundable_cents(self) -> int:
        return self.total_cents - self.refunded_cents if self.charged_at else 0

    @property
    def owed_cents(self) -> int:
        """Return what the buyer should have got back but has not, because a refund failed."""
        if self.status in VOID_STATUSES:
            return self.refundable_cents
        missing_cents = sum(item.refunded_quantity * item.unit_price_cents for item in self.items)
        return missing_cents - self.refunded_cents

    @property
    def settlement(self) -> Settlement:
        return Settlement(self.total_cents, self.fee_cents, self.refunded_cents)

    @property
    def buyer_name(self) -> str | None:
        return self.buyer.display_name if self.buyer else None

    @property
    def pickup_location(self) -> dict[str, object]:
        return {
            "id": self.store_id,
            "name": self.store_name,
            "address": self.store_address,
            "point": {"lat": self.store_lat, "lng": self.store_lng},
            "time_zone": self.time_zone,
            "phone": self.store.phone,
            "pickup_instructions": self.store.pickup_instructions,
        }

    @property
    def listing_quantities(self) -> dict[UUID, int]:
        return {item.listing_id: item.quantity for item in self.items}

    def update_item_totals(self) -> None:
        self.remaining_item_count = sum(item.remaining_quantity for item in self.items)
        self.saved_cents = sum(item.saved_cents for item in self.items)


class OrderItem(Entity):
    """A line of an order, copied from its listing at checkout."""

    __tablename__ = "order_items"
    __table_args__ = (
        UniqueConstraint("order_id", "listing_id"),
        Index(None, "listing_id", postgresql_include=["order_id", "quantity", "refunded_quantity"]),
        CheckConstraint(
            "quantity > 0 AND refunded_quantity BETWEEN 0 AND quantity", name="quantities"
        ),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    position: Mapped[int]
    title: Mapped[str]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="SET NULL"), index=True
    )
    quantity: Mapped[int]
    refunded_quantity: Mapped[int] = mapped_column(default=0)
    unit_price_cents: Mapped[int]
    original_unit_price_cents: Mapped[int]
    # NULL means that the store declared nothing; an empty list declares no allergens.
    allergens: Mapped[list[str] | None] = mapped_column(ARRAY(Text))
    may_contain_allergens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # Those of the two lists above that the store declared after checkout.
    added_allergens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    diet_tags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    expiry_date: Mapped[date | None]
    expiry_type: Mapped[ExpiryType | None]

    order: Mapped[Order] = relationship(back_populates="items")

    @property
    def photo_url(self) -> str | None:
        return build_card_photo_url(self.photo_id)

    @hybrid_property
    def remaining_quantity(self) -> int:
        return self.quantity - self.refunded_quantity

    @property
    def saved_cents(self) -> int:
        return (self.original_unit_price_cents - self.unit_price_cents) * self.remaining_quantity


class OrderEvent(Base):
    """A timeline entry. The sequential id orders entries that share a timestamp."""

    __tablename__ = "order_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[OrderStatus]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
