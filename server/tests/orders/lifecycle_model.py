"""The order rules for one listing, restated without any of the server's code."""

from collections.abc import Iterable
from dataclasses import dataclass, field

PRICE_CENTS = 400
PAYMENT_TIMEOUT_MINUTES = 15
# The listing factory's pickup window ends after 3 hours, and the grace period is 2 more.
PICKUP_DEADLINE_MINUTES = 300
SALE_END_MINUTES = 180

OPEN_STATUSES = {"paid", "confirmed", "ready"}
TRANSITIONS = {
    "confirm": ({"paid"}, "confirmed"),
    "markReady": ({"confirmed"}, "ready"),
    "verify": ({"confirmed", "ready"}, "completed"),
    "cancel": ({"pendingPayment", "paid"}, "cancelled"),
    "reject": ({"paid"}, "rejected"),
    "reportMissingUnit": (OPEN_STATUSES, "refunded"),
    "refund": (OPEN_STATUSES | {"completed", "noShow"}, "refunded"),
}
STATUSES_AFTER_PICKUP_DEADLINE = {"paid": "refunded", "confirmed": "refunded", "ready": "noShow"}


@dataclass
class OrderModel:
    quantity: int
    status: str = "pendingPayment"
    is_charged: bool = False
    is_declined: bool = False
    missing_quantity: int = 0

    @property
    def refunded_cents(self) -> int:
        is_void = self.status in {"cancelled", "rejected", "refunded"}
        refunded_quantity = self.quantity if is_void and self.is_charged else self.missing_quantity
        return refunded_quantity * PRICE_CENTS

    def list_actions(self, *, is_allowed: bool) -> list[str]:
        return [
            action
            for action, (source_statuses, _) in TRANSITIONS.items()
            if (self.status in source_statuses) == is_allowed
        ]


@dataclass
class LifecycleModel:
    quantity_left: int
    elapsed_minutes: int = 0
    orders: list[OrderModel] = field(default_factory=list)

    def add_order(self, quantity: int) -> None:
        self.orders.append(OrderModel(quantity))

    def confirm_payment(self, index: int, *, is_declined: bool) -> None:
        order = self.orders[index]
        # Otherwise the intent has already succeeded or was cancelled.
        if order.status == "pendingPayment" and not order.is_charged:
            order.is_charged, order.is_declined = not is_declined, is_declined

    def sync_payment(self, index: int) -> None:
        order = self.orders[index]
        if order.status != "pendingPayment":
            return
        is_in_stock = self.quantity_left >= order.quantity
        if order.is_charged and is_in_stock and self.elapsed_minutes < SALE_END_MINUTES:
            order.status = "paid"
            self.quantity_left -= order.quantity
        elif order.is_charged or order.is_declined:
            order.status = "cancelled"

    def apply_action(self, index: int, action: str) -> None:
        order = self.orders[index]
        if (action, order.status) == ("cancel", "paid"):
            self.quantity_left += order.quantity - order.missing_quantity
        if action == "reportMissingUnit":
            order.missing_quantity += 1
            if order.missing_quantity < order.quantity:
                return
        _, order.status = TRANSITIONS[action]

    def advance_clock(self, minutes: int, order_indexes: Iterable[int]) -> None:
        self.elapsed_minutes += minutes
        for index in order_indexes:
            order = self.orders[index]
            if self.elapsed_minutes >= PAYMENT_TIMEOUT_MINUTES:
                self.sync_payment(index)
                if order.status == "pendingPayment":
                    order.status = "cancelled"
            if self.elapsed_minutes >= PICKUP_DEADLINE_MINUTES:
                order.status = STATUSES_AFTER_PICKUP_DEADLINE.get(order.status, order.status)
