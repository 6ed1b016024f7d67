"""An order's outbox notifications and live updates. Both leave after the transaction commits."""

from lastloaf.notifications.events import emit_order_update
from lastloaf.notifications.models import NotificationKind
from lastloaf.notifications.outbox import add_notification
from lastloaf.orders.models import Order


def announce_order(order: Order) -> None:
    """Send `order:update` to the buyer and, once the order has been paid, to the operator."""
    operator_id = order.store.owner_id if order.paid_at else None
    emit_order_update(
        order_id=order.id,
        store_id=order.store_id,
        status=order.status,
        user_ids=[order.buyer_id, operator_id],
    )


def notify_buyer(order: Order, kind: NotificationKind, **extra_data: object) -> None:
    data = {**build_template_data(order), "is_operator": False, **extra_data}
    add_notification(order.buyer_id, kind, order.id, data)


def notify_operator(order: Order, kind: NotificationKind, **extra_data: object) -> None:
    data = {**build_template_data(order), "is_operator": True, **extra_data}
    add_notification(order.store.owner_id, kind, order.id, data)


def send_receipt(order: Order) -> None:
    items = [
        {"title": item.title, "quantity": item.quantity, "unit_price_cents": item.unit_price_cents}
        for item in order.items
    ]
    notify_buyer(order, NotificationKind.RECEIPT, items=items)


def build_template_data(order: Order) -> dict[str, object]:
    return {
        "order_number": order.number,
        "store_name": order.store_name,
        "store_address": order.store_address,
        "time_zone": order.time_zone,
        "pickup_start": order.pickup_start,
        "pickup_end": order.pickup_end,
        "total_cents": order.total_cents,
        "currency": order.currency,
    }
