from typing import Any

import pytest
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lastloaf.accounts.models import Role, User
from lastloaf.stores.models import Store, StoreStatus
from tests.accounts.factories import build_auth_headers, create_user
from tests.responses import get_error
from tests.stores.factories import SAN_FRANCISCO, STORE_BODY, create_store

BERLIN = {"lat": 52.52, "lng": 13.405}
KUWAIT_CITY = {"lat": 29.37, "lng": 47.98}
MID_PACIFIC = {"lat": -40.0, "lng": -130.0}
PARIS = {"lat": 48.853, "lng": 2.349}
TOKYO = {"lat": 35.69, "lng": 139.69}


def post_store(client: FlaskClient, user: User | None = None, **overrides: Any) -> TestResponse:
    headers = build_auth_headers(user or create_user())
    return client.post("/stores", json=STORE_BODY | overrides, headers=headers)


def patch_store(client: FlaskClient, store: Store, **changes: Any) -> TestResponse:
    return client.patch(
        f"/stores/{store.id}", json=changes, headers=build_auth_headers(store.owner)
    )


def test_new_store_is_a_draft(client: FlaskClient) -> None:
    response = post_store(client)

    assert (response.status_code, response.json["status"]) == (201, "draft")


def test_creating_a_store_grants_the_operator_role(client: FlaskClient) -> None:
    user = create_user()

    post_store(client, user)

    assert user.has_role(Role.OPERATOR)


def test_second_store_is_refused(client: FlaskClient) -> None:
    response = post_store(client, create_store().owner)

    assert get_error(response) == (409, "storeAlreadyExists")


@pytest.mark.parametrize(
    ("overrides", "expected_region"),
    [
        ({"point": SAN_FRANCISCO}, ("US", "America/Los_Angeles", "USD")),
        ({"point": BERLIN}, ("DE", "Europe/Berlin", "EUR")),
        ({"point": TOKYO}, ("JP", "Asia/Tokyo", "JPY")),
        ({"point": PARIS, "countryCode": "GB"}, ("GB", "Europe/London", "GBP")),
        ({"timeZone": "America/Denver"}, ("US", "America/Denver", "USD")),
        (
            {"point": MID_PACIFIC, "countryCode": "NZ", "timeZone": "Pacific/Chatham"},
            ("NZ", "Pacific/Chatham", "NZD"),
        ),
    ],
)
def test_region_comes_from_the_pin_unless_corrected(
    client: FlaskClient, overrides: dict[str, Any], expected_region: tuple[str, str, str]
) -> None:
    store = post_store(client, **overrides).json

    assert (store["countryCode"], store["timeZone"], store["currency"]) == expected_region


@pytest.mark.parametrize(
    ("point", "phone", "expected_phone"),
    [
        (SAN_FRANCISCO, "(415) 555-0132", "+14155550132"),
        (SAN_FRANCISCO, " 1.415.555.0132 ", "+14155550132"),
        (SAN_FRANCISCO, "\u202a+1 415\u2011555\u00a00132\u202c", "+14155550132"),
        (BERLIN, "030 / 123 456 78", "+493012345678"),
        (BERLIN, "+49 (0)30 12345678", "+493012345678"),
        (BERLIN, "0033 1 42 68 53 00", "+33142685300"),
    ],
)
def test_phone_is_stored_in_e164(
    client: FlaskClient, point: dict[str, float], phone: str, expected_phone: str
) -> None:
    assert post_store(client, point=point, phone=phone).json["phone"] == expected_phone


def test_phone_is_grouped_for_display(client: FlaskClient) -> None:
    assert post_store(client, phone="4155550132").json["formattedPhone"] == "+1 415-555-0132"


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"name": "  "}, {"name": "required"}),
        ({"name": "x" * 81}, {"name": "tooLong"}),
        ({"phone": "555-0132"}, {"phone": "invalidPhone"}),
        ({"phone": "ask at the counter"}, {"phone": "invalidPhone"}),
        ({"point": {"lat": 91, "lng": 0}}, {"point": "outOfRange"}),
        ({"point": MID_PACIFIC}, {"point": "unknownLocation"}),
        ({"point": KUWAIT_CITY}, {"countryCode": "unsupportedCurrency"}),
        ({"countryCode": "VE"}, {"countryCode": "unsupportedCurrency"}),
        ({"countryCode": "ZZ"}, {"countryCode": "unsupportedCurrency"}),
        ({"point": BERLIN, "countryCode": "US"}, {"timeZone": "required"}),
        ({"timeZone": "Mars/Olympus"}, {"timeZone": "invalid"}),
        ({"defaultPickupStart": "25:00"}, {"defaultPickupStart": "invalid"}),
        ({"defaultPickupEnd": "17:00"}, {"defaultPickupEnd": "pickupEndNotAfterStart"}),
    ],
)
def test_invalid_store_names_the_field(
    client: FlaskClient, overrides: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    response = post_store(client, **overrides)

    assert (response.status_code, response.json["fields"]) == (422, expected_fields)


def test_markup_in_the_name_stays_literal(client: FlaskClient) -> None:
    assert post_store(client, name="<b>Tom & Jo's</b>").json["name"] == "<b>Tom & Jo's</b>"


def test_owner_gets_own_store(client: FlaskClient) -> None:
    store = create_store()

    response = client.get("/me/store", headers=build_auth_headers(store.owner))

    assert (response.json["id"], response.json["platformFeePercent"]) == (str(store.id), 10)


def test_user_without_a_store_gets_404(client: FlaskClient) -> None:
    assert client.get("/me/store", headers=build_auth_headers(create_user())).status_code == 404


def test_public_store_omits_payout_details(client: FlaskClient) -> None:
    response = client.get(f"/stores/{create_store().id}", headers=build_auth_headers(create_user()))

    assert response.status_code == 200
    assert "hasPayoutAccount" not in response.json


@pytest.mark.parametrize(
    ("rating_count", "rating_sum", "expected_average"), [(0, 0, None), (3, 14, 4.7), (4, 17, 4.3)]
)
def test_rating_average_rounds_half_up(
    rating_count: int, rating_sum: int, expected_average: float | None
) -> None:
    store = create_store(rating_count=rating_count, rating_sum=rating_sum)

    assert store.rating_average == expected_average


def test_other_operator_cannot_edit_a_store(client: FlaskClient) -> None:
    headers = build_auth_headers(create_store().owner)

    response = client.patch(f"/stores/{create_store().id}", json={"name": "Mine"}, headers=headers)

    assert response.status_code == 404


@pytest.mark.parametrize(
    "changes",
    [{"name": "New name"}, {"closedUntil": "2027-08-01"}, {"defaultPickupEnd": "00:30"}],
)
def test_owner_edits_a_field(client: FlaskClient, changes: dict[str, Any]) -> None:
    assert changes.items() <= patch_store(client, create_store(), **changes).json.items()


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"address": "1 New Street"}, {"point": "required"}),
        ({"point": {"lat": 37.7}}, {"point": "required"}),
        ({"countryCode": "GB"}, {"countryCode": "locked"}),
        ({"point": BERLIN}, {"countryCode": "locked"}),
    ],
)
def test_invalid_edit_names_the_field(
    client: FlaskClient, changes: dict[str, Any], expected_fields: dict[str, str]
) -> None:
    assert patch_store(client, create_store(), **changes).json["fields"] == expected_fields


def test_currency_follows_the_pin_before_a_payout_account_exists(client: FlaskClient) -> None:
    store = create_store(status=StoreStatus.DRAFT, payout_account_id=None)

    assert patch_store(client, store, point=BERLIN).json["currency"] == "EUR"


def test_small_pin_move_keeps_a_corrected_time_zone(client: FlaskClient) -> None:
    store = create_store(time_zone="America/Denver")

    response = patch_store(client, store, point={"lat": 37.771, "lng": -122.448})

    assert response.json["timeZone"] == "America/Denver"
