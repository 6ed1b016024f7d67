"""What the demo logins find waiting: open orders, follows, a schedule and support threads."""

from datetime import timedelta

import time_machine

from dev.demo.client import ApiClient
from dev.demo.data import Json
from dev.demo.orders import place_order
from dev.demo.stores import DemoStore
from lastloaf.database import get_current_time

FOLLOWED_STORE_NAMES = {"Fog & Flour", "Kumo Kitchen", "Panhandle Produce"}


def place_open_orders(
    store: DemoStore, listings: list[Json], buyer: ApiClient, customers: list[ApiClient]
) -> None:
    """Give the store two new orders, a confirmed one, and one that is ready for `buyer`."""
    pastry_box, sourdough_loaf, apple_pie = listings
    with time_machine.travel(get_current_time() - timedelta(minutes=40)) as clock:
        ready_order = place_order(buyer, (sourdough_loaf, 1))
        confirmed_order = place_order(customers[0], (apple_pie, 1))

        clock.shift(timedelta(minutes=4))
        store.operator.post(f"/orders/{confirmed_order['id']}/confirm")
        store.operator.post(f"/orders/{ready_order['id']}/confirm")

        clock.shift(timedelta(minutes=28))
        store.operator.post(f"/orders/{ready_order['id']}/mark-ready")
        place_order(customers[1], (pastry_box, 2), (sourdough_loaf, 1))
    place_order(customers[2], (pastry_box, 1))


def follow_stores(buyer: ApiClient, stores: list[DemoStore]) -> None:
    for store in stores:
        if store.definition["name"] in FOLLOWED_STORE_NAMES:
            buyer.send("PUT", f"{store.path}/follow")


def create_schedule(store: DemoStore) -> None:
    item = store.definition["previousListings"][0]
    store.operator.post(
        f"{store.path}/schedules",
        {
            "listingId": str(store.find_latest_listing(item["title"]).id),
            "weekdays": [1, 2, 3, 4, 5],
            "publishTime": "15:00",
            "pickupStartTime": store.definition["defaultPickupStart"],
            "pickupEndTime": store.definition["defaultPickupEnd"],
            "quantity": item["quantityTotal"],
        },
    )


def open_support_threads(buyer: ApiClient, customer: ApiClient, agent: ApiClient) -> None:
    """Open one answered thread, and one about an order that still waits for an agent."""
    question = "Can a friend collect an order for me? I may be stuck at work."
    answer = "Of course! Open the order and tap Share. Anyone with the code can collect it."
    thread = buyer.post("/support/threads", {"body": question})
    agent.post(f"/support/threads/{thread['id']}/messages", {"body": answer})

    [order] = customer.get("/orders?group=past&limit=1")["items"]
    complaint = "My bag had something different from what I ordered. Could I get a refund?"
    customer.post("/support/threads", {"body": complaint, "orderId": order["id"]})
