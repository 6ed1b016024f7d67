"""Brings the demo data up to date. Each step adds only what is missing."""

import click
from flask import current_app

from dev.demo import activity
from dev.demo.accounts import sign_in
from dev.demo.client import ApiClient
from dev.demo.data import ACCOUNTS, STORES
from dev.demo.history import list_missing_days, replay_day
from dev.demo.offers import refresh_offers
from dev.demo.stores import DemoStore, open_store
from lastloaf.accounts.models import Role
from lastloaf.stores.models import StoreStatus


def seed_demo() -> None:
    buyer = sign_in(ACCOUNTS["logins"]["buyer"])
    agent = sign_in(ACCOUNTS["logins"]["support"], Role.SUPPORT)
    customers = [sign_in(account) for account in ACCOUNTS["customers"]]
    stores = [
        store for store in map(open_store, STORES) if store.model.status is StoreStatus.ACTIVE
    ]

    replay_history(stores, [buyer, *customers])
    run_periodic_tasks()

    for store in stores:
        new_listings = refresh_offers(store)
        if store.is_featured and len(new_listings) == len(store.definition["listings"]):
            activity.place_open_orders(store, new_listings, buyer, customers)
        if store.is_featured and store.is_new:
            activity.create_schedule(store)
    if not buyer.get("/support/threads")["items"]:
        activity.follow_stores(buyer, stores)
        activity.open_support_threads(buyer, customers[0], agent)


def replay_history(stores: list[DemoStore], buyers: list[ApiClient]) -> None:
    missing_days = [(store, day) for store in stores for day in list_missing_days(store)]
    if not missing_days:
        return
    # In date order, so that order numbers rise with time.
    missing_days.sort(key=lambda entry: entry[1])
    with click.progressbar(missing_days, label="Adding the demo's past orders") as entries:
        for store, day in entries:
            replay_day(store, day, buyers)


def run_periodic_tasks() -> None:
    """Apply the deadlines that passed since the replayed days or the previous start."""
    celery = current_app.extensions["celery"]
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]]()
