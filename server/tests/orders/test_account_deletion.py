from collections.abc import Callable

import pytest

from lastloaf.accounts.models import User
from lastloaf.database import db
from lastloaf.errors import ConflictError
from lastloaf.gateways.payment import PaymentStatus
from lastloaf.orders.account_deletion import release_orders
from lastloaf.orders.models import Order
from tests.orders.factories import create_order_in_status, create_pending_order
from tests.orders.helpers import get_intent_status, parametrize_participant


@parametrize_participant
@pytest.mark.parametrize("status", ["paid", "confirmed", "ready"])
def test_open_order_blocks_deletion(get_participant: Callable[[Order], User], status: str) -> None:
    user = get_participant(create_order_in_status(status))

    with pytest.raises(ConflictError, match="open paid orders"):
        release_orders(user)


@parametrize_participant
def test_unpaid_order_is_cancelled_with_its_intent(
    get_participant: Callable[[Order], User],
) -> None:
    order = create_pending_order()

    release_orders(get_participant(order))
    db.session.commit()

    assert order.cancel_reason == "accountDeleted"
    assert get_intent_status(order) is PaymentStatus.CANCELED


def test_past_order_is_kept_without_its_buyer_or_free_text() -> None:
    order = create_order_in_status("rejected")

    release_orders(order.buyer)
    db.session.expire_all()

    assert (order.buyer_id, order.reject_reason, order.refunds[0].reason) == (None, None, None)
