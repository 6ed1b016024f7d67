"""Random sequences of actions, compared after each one with a model of the order rules."""

from contextlib import ExitStack
from datetime import timedelta

import time_machine
from flask import current_app
from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from hypothesis.strategies._internal.core import DataObject
from werkzeug.test import TestResponse

from dev.sandbox.cards import DECLINED_CARD, SUCCESSFUL_CARD
from lastloaf.database import db, get_current_time
from lastloaf.orders.deadlines import DEADLINES, enforce_deadline
from lastloaf.orders.models import Order
from tests.listings.factories import create_listing
from tests.orders import helpers
from tests.orders.factories import charge_card, create_pending_order
from tests.orders.lifecycle_model import PRICE_CENTS, LifecycleModel

STOCK_QUANTITY = 6
ORDER_COUNT = 3
REQUESTS_BY_ACTION = {
    "confirm": helpers.post_confirm,
    "markReady": helpers.post_mark_ready,
    "verify": lambda client, order: helpers.post_verify(
        client, order, code=order.pickup_code or "AAAAAA"
    ),
    "cancel": helpers.post_cancel,
    "reject": helpers.post_reject,
    "reportMissingUnit": lambda client, order: helpers.post_missing_item(
        client, order, refundedQuantity=order.items[0].refunded_quantity
    ),
    "refund": helpers.post_refund,
}

order_indexes = st.integers(0, ORDER_COUNT - 1)


class OrderLifecycle(RuleBasedStateMachine):
    def __init__(self) -> None:
        super().__init__()
        self.client = current_app.test_client()
        self.exit_stack = ExitStack()
        self.clock = self.exit_stack.enter_context(time_machine.travel(get_current_time()))
        self.listing = create_listing(quantity_total=STOCK_QUANTITY, price_cents=PRICE_CENTS)
        self.model = LifecycleModel(STOCK_QUANTITY)
        self.orders: list[Order] = []

    def teardown(self) -> None:
        self.exit_stack.close()
        # The deadlines of the next example must not find this example's orders.
        db.session.rollback()
        for order in self.orders:
            order.status = "cancelled"
        db.session.commit()

    @initialize(
        quantities=st.tuples(*[st.integers(2, 3)] * ORDER_COUNT),
        paid_count=st.integers(1, ORDER_COUNT),
    )
    def check_out(self, quantities: tuple[int, int, int], paid_count: int) -> None:
        for quantity in quantities:
            self.orders.append(create_pending_order(self.listing, quantity))
            self.model.add_order(quantity)
        for index in range(paid_count):
            self.pay(index, is_declined=False, is_synced=True)

    @rule(index=order_indexes, is_declined=st.booleans(), is_synced=st.booleans())
    def pay(self, index: int, is_declined: bool, is_synced: bool) -> None:
        charge_card(self.orders[index], DECLINED_CARD if is_declined else SUCCESSFUL_CARD)
        self.model.confirm_payment(index, is_declined=is_declined)
        if is_synced:
            assert helpers.post_sync(self.client, self.orders[index]).status_code == 200
            self.model.sync_payment(index)

    @rule(index=order_indexes, request_count=st.integers(2, 4), data=st.data())
    def request_allowed_actions(self, index: int, request_count: int, data: DataObject) -> None:
        for _ in range(request_count):
            if actions := self.model.orders[index].list_actions(is_allowed=True):
                action = data.draw(st.sampled_from(actions))
                assert self.send_request(index, action).status_code == 200
                self.model.apply_action(index, action)

    @rule(index=order_indexes, data=st.data())
    def request_forbidden_action(self, index: int, data: DataObject) -> None:
        action = data.draw(st.sampled_from(self.model.orders[index].list_actions(is_allowed=False)))
        assert self.send_request(index, action).status_code in (404, 409, 422)

    @rule(minutes=st.sampled_from([16, 301]))
    def advance_clock(self, minutes: int) -> None:
        self.clock.shift(timedelta(minutes=minutes))
        for deadline in DEADLINES:
            enforce_deadline(deadline)
        # Orders that time out together may take the remaining stock in any order.
        db.session.expire_all()
        indexes = sorted(range(ORDER_COUNT), key=lambda index: not self.orders[index].paid_at)
        self.model.advance_clock(minutes, indexes)

    def send_request(self, index: int, action: str) -> TestResponse:
        return REQUESTS_BY_ACTION[action](self.client, self.orders[index])

    @invariant()
    def check_statuses_stock_and_refunds(self) -> None:
        db.session.expire_all()
        assert self.listing.quantity_left == self.model.quantity_left
        assert [
            (order.status, sum(helpers.list_processor_refund_amounts(order)))
            for order in self.orders
        ] == [(order.status, order.refunded_cents) for order in self.model.orders]


def test_server_follows_the_lifecycle_model() -> None:
    run_state_machine_as_test(
        seed(1)(OrderLifecycle),
        settings=settings(
            max_examples=25,
            stateful_step_count=10,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
