"""The operations of openapi.json, and a valid request for each."""

import json
from dataclasses import dataclass
from io import BytesIO
from typing import Any

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.config import SERVER_DIRECTORY
from lastloaf.database import get_current_time
from tests.contract.marketplace import Actor, Marketplace
from tests.listings.helpers import build_image_bytes, build_listing_body, format_time_in
from tests.schedules.factories import SCHEDULE_BODY
from tests.stores.factories import SAN_FRANCISCO, STORE_BODY

OPENAPI = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
IDEMPOTENCY_HEADERS = {"Idempotency-Key": "key"}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict[str, Any]


OPERATIONS = {
    definition["operationId"]: Operation(method.upper(), path, definition)
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
    if method != "parameters"
}


def send_request(
    client: FlaskClient,
    marketplace: Marketplace,
    operation_id: str,
    actor: Actor,
    **path_parameters: object,
) -> TestResponse:
    operation = OPERATIONS[operation_id]
    is_upload = operation_id == "uploadPhoto"
    return client.open(
        operation.path.format_map(build_path_parameters(marketplace) | path_parameters),
        method=operation.method,
        headers=marketplace.build_headers(actor) | IDEMPOTENCY_HEADERS,
        query_string=build_queries().get(operation_id),
        json=build_bodies(marketplace).get(operation_id),
        data={"file": (BytesIO(build_image_bytes()), "photo.jpg")} if is_upload else None,
    )


def build_path_parameters(marketplace: Marketplace) -> dict[str, object]:
    return {
        "store_id": str(marketplace.store.id),
        "listing_id": str(marketplace.listing.id),
        "photo_id": str(marketplace.listing.cover_photo_id),
        "schedule_id": str(marketplace.schedule.id),
        "order_id": str(marketplace.order.id),
        "thread_id": str(marketplace.thread.id),
        "notification_id": str(marketplace.notification.id),
        "resource_id": str(marketplace.order.id),
        "screen": "orders",
        "size": "card",
        "token": "installation-id",
        "z": 14,
        "x": 2619,
        "y": 6333,
    }


def build_period() -> dict[str, str]:
    today = get_current_time().date().isoformat()
    return {"startDate": today, "endDate": today}


def build_queries() -> dict[str, dict[str, Any]]:
    return {
        "geocodeQuery": {"query": "94117"},
        "reverseGeocodePoint": SAN_FRANCISCO,
        "listNearbyListings": SAN_FRANCISCO,
        "listMapStores": SAN_FRANCISCO,
        "showSignInPage": {"code": "code"},
        "downloadSalesExport": {"token": "unsigned"},
        "getSales": build_period(),
        "exportSales": build_period(),
        "searchOrders": {"query": "1"},
    }


def build_bodies(marketplace: Marketplace) -> dict[str, dict[str, Any]]:
    order, listing_id = marketplace.order, str(marketplace.listing.id)
    lines = [{"listingId": listing_id, "quantity": 1}]
    window = {"pickupStart": format_time_in(hours=4), "pickupEnd": format_time_in(hours=5)}
    credentials = {"email": "ada@example.com", "password": "correct horse"}
    missing_item = {"itemId": str(order.items[0].id), "quantity": 1, "refundedQuantity": 0}
    return {
        "registerUser": credentials | {"displayName": "Ada"},
        "logIn": credentials,
        "requestEmailLink": {"email": "ada@example.com"},
        "redeemEmailLink": {"code": "code", "verifier": "verifier"},
        "updateProfile": {"language": "es"},
        "changePassword": {"password": "correct horse"},
        "createStore": STORE_BODY,
        "updateStore": {"name": "Renamed Bakery"},
        "createListing": build_listing_body(),
        "updateListing": {"title": "Rye loaf"},
        "relistListings": {"items": lines, **window},
        "createSchedule": SCHEDULE_BODY | {"listingId": listing_id},
        "updateSchedule": {"quantity": 2},
        "createOrder": {"items": lines, "expectedTotalCents": marketplace.listing.price_cents},
        "rejectOrder": {"reason": "Closed early"},
        "refundOrder": {"reason": "Stale bread"},
        "confirmOrders": {"orderIds": [str(order.id)]},
        "markOrdersReady": {"orderIds": [str(order.id)]},
        "verifyPickup": {"code": order.pickup_code},
        "reportMissingItems": {"items": [missing_item]},
        "rateOrder": {"stars": 5},
        "createSalesExportLink": build_period(),
        "startThread": {"body": "Help"},
        "sendMessage": {"body": "Help"},
    }
