from datetime import timedelta
from typing import Any

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from time_machine import TimeMachineFixture

from lastloaf.accounts.models import User
from lastloaf.database import db, get_current_time
from lastloaf.follows.following import follow_store, unfollow_store
from lastloaf.follows.models import OfferAlert
from lastloaf.follows.tasks import resend_offer_alerts, send_offer_alert
from lastloaf.listings.announcements import announce_offer
from lastloaf.listings.models import Listing, ListingStatus
from lastloaf.listings.signals import AnnouncementReason
from lastloaf.notifications.models import Notification
from lastloaf.stores.models import Store
from tests.accounts.factories import build_auth_headers
from tests.concurrency import run_concurrently
from tests.follows.factories import create_follower
from tests.listings.factories import create_listing
from tests.stores.factories import create_store


@pytest.fixture
def store() -> Store:
    return create_store()


def publish_offer(store: Store, **columns: Any) -> Listing:
    listing = create_listing(store, **columns)
    announce_offer(listing, AnnouncementReason.NEW_OFFER)
    db.session.commit()
    return listing


def add_unqueued_alert(listing: Listing) -> OfferAlert:
    alert = OfferAlert(listing_id=listing.id, reason=AnnouncementReason.NEW_OFFER)
    db.session.add(alert)
    db.session.commit()
    return alert


def list_alerts(user: User) -> list[Notification]:
    return db.session.scalars(select(Notification).where(Notification.user_id == user.id)).all()


@pytest.mark.parametrize(
    ("columns", "changes", "expected_type"),
    [
        ({"status": ListingStatus.DRAFT}, {"status": "active"}, "newOffer"),
        ({"status": ListingStatus.SOLD_OUT, "quantity_left": 0}, {"quantityTotal": 8}, "restock"),
        ({}, {"priceCents": 300}, "priceDrop"),
    ],
)
def test_operators_edit_alerts_a_follower(
    client: FlaskClient,
    store: Store,
    columns: dict[str, Any],
    changes: dict[str, Any],
    expected_type: str,
) -> None:
    follower, listing = create_follower(store), create_listing(store, **columns)

    client.patch(f"/listings/{listing.id}", json=changes, headers=build_auth_headers(store.owner))

    assert [alert.data["alert_type"] for alert in list_alerts(follower)] == [expected_type]


@pytest.mark.parametrize(("minute_count", "expected_count"), [(59, 1), (60, 2)])
def test_store_alerts_at_most_once_an_hour(
    store: Store, time_machine: TimeMachineFixture, minute_count: int, expected_count: int
) -> None:
    follower = create_follower(store)
    publish_offer(store)

    time_machine.move_to(get_current_time() + timedelta(minutes=minute_count, seconds=1))
    publish_offer(store)

    assert len(list_alerts(follower)) == expected_count


def test_each_store_has_its_own_hour(store: Store) -> None:
    other_store = create_store()
    follower = create_follower(store, other_store)

    publish_offer(store)
    publish_offer(other_store)

    assert len(list_alerts(follower)) == 2


@pytest.mark.parametrize(
    ("columns", "expected_count"),
    [
        ({"allergens": ["nuts"]}, 0),
        ({"allergens": [], "may_contain_allergens": ["nuts"]}, 0),
        ({"allergens": None}, 0),
        ({"allergens": ["milk"]}, 1),
    ],
)
def test_alert_respects_the_allergen_filter(
    store: Store, columns: dict[str, Any], expected_count: int
) -> None:
    follower = create_follower(store, excluded_allergens=["nuts"])

    publish_offer(store, **columns)

    assert len(list_alerts(follower)) == expected_count


def test_filtered_offer_does_not_use_up_the_hour(store: Store) -> None:
    follower = create_follower(store, excluded_allergens=["nuts"])
    publish_offer(store, allergens=["nuts"])

    listing = publish_offer(store, allergens=[])

    assert [alert.resource_id for alert in list_alerts(follower)] == [listing.id]


def test_former_follower_is_not_alerted(store: Store) -> None:
    follower = create_follower(store)
    unfollow_store(follower, store)

    publish_offer(store)

    assert list_alerts(follower) == []


def test_owner_is_not_alerted_to_their_own_offer(store: Store) -> None:
    follow_store(store.owner, store)

    publish_offer(store)

    assert list_alerts(store.owner) == []


def test_fan_out_reaches_every_batch(store: Store, monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr("lastloaf.follows.alerts.FAN_OUT_BATCH_SIZE", 2)
    followers = [create_follower(store) for _ in range(5)]

    publish_offer(store)

    assert [len(list_alerts(follower)) for follower in followers] == [1] * 5


def test_alert_with_a_lost_task_message_is_resent(store: Store) -> None:
    follower = create_follower(store)
    add_unqueued_alert(create_listing(store))

    resend_offer_alerts()

    assert len(list_alerts(follower)) == 1


def test_offer_paused_before_the_fan_out_alerts_nobody(store: Store) -> None:
    follower = create_follower(store)
    add_unqueued_alert(create_listing(store, status=ListingStatus.PAUSED))

    resend_offer_alerts()

    assert list_alerts(follower) == []


def test_concurrent_fan_outs_alert_each_follower_once(store: Store) -> None:
    followers = [create_follower(store) for _ in range(5)]
    alert_ids = [str(add_unqueued_alert(create_listing(store)).id) for _ in range(4)]

    run_concurrently(send_offer_alert, alert_ids)

    assert [len(list_alerts(follower)) for follower in followers] == [1] * 5
