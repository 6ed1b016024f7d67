from collections.abc import Callable
from contextlib import AbstractContextManager
from datetime import timedelta

import pytest
from flask.testing import FlaskClient
from sqlalchemy import select
from time_machine import TimeMachineFixture

from lastloaf.accounts.models import EmailLink, User
from lastloaf.accounts.tasks import resend_email_links
from lastloaf.database import db, get_current_time
from lastloaf.gateways import Gateways
from lastloaf.gateways.email import EmailRejectedError
from tests.accounts.factories import build_auth_headers, create_user
from tests.accounts.helpers import (
    get_emailed_code,
    redeem_email_link,
    request_email_link,
    sign_in_by_email_link,
)
from tests.concurrency import run_concurrently
from tests.emails.helpers import get_last_email
from tests.outages import simulate_broker_outage, simulate_smtp_failure
from tests.table_search import list_tables_containing


def test_link_for_an_unknown_address_creates_an_account(client: FlaskClient) -> None:
    session = sign_in_by_email_link(client, "Ada@example.com").json

    assert (session["isNewUser"], session["user"]["email"]) == (True, "ada@example.com")


def test_link_signs_in_to_the_existing_account(client: FlaskClient, verified_user: User) -> None:
    session = sign_in_by_email_link(client, verified_user.email).json

    assert (session["isNewUser"], session["user"]["id"]) == (False, str(verified_user.id))


def test_link_keeps_the_password_of_a_verified_address(
    client: FlaskClient, verified_user: User
) -> None:
    assert sign_in_by_email_link(client, verified_user.email).json["user"]["hasPassword"]


def test_first_link_clears_the_unverified_password(client: FlaskClient) -> None:
    user = create_user(password="set by anyone")

    assert not sign_in_by_email_link(client, user.email).json["user"]["hasPassword"]


def test_first_link_revokes_earlier_tokens(client: FlaskClient) -> None:
    user = create_user()
    headers = build_auth_headers(user)

    sign_in_by_email_link(client, user.email)

    assert client.get("/me", headers=headers).status_code == 401


def test_link_survives_a_mail_scanner(client: FlaskClient) -> None:
    verifier = request_email_link(client)
    client.get(f"/links/sign-in?code={get_emailed_code()}")
    client.get(f"/links/sign-in?code={get_emailed_code()}")

    assert redeem_email_link(client, verifier).status_code == 200


def test_link_is_single_use(client: FlaskClient) -> None:
    verifier = request_email_link(client)
    redeem_email_link(client, verifier)

    assert redeem_email_link(client, verifier).json["code"] == "invalidEmailLink"


def test_link_refuses_the_verifier_of_another_request(client: FlaskClient) -> None:
    other_verifier = request_email_link(client)
    request_email_link(client)

    assert redeem_email_link(client, other_verifier).status_code == 401


def test_verifier_is_refused_before_a_code_is_sent(client: FlaskClient) -> None:
    with simulate_broker_outage():
        verifier = request_email_link(client)

    assert redeem_email_link(client, verifier, code="guess").status_code == 401


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_link_is_valid_for_15_minutes(
    client: FlaskClient, time_machine: TimeMachineFixture, minutes: int, expected_status: int
) -> None:
    verifier = request_email_link(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=minutes))

    assert redeem_email_link(client, verifier).status_code == expected_status


def test_code_and_verifier_are_in_no_table(client: FlaskClient) -> None:
    verifier = request_email_link(client)

    assert list_tables_containing(verifier) + list_tables_containing(get_emailed_code()) == []


@pytest.mark.parametrize("simulate_outage", [simulate_broker_outage, simulate_smtp_failure])
def test_link_is_sent_after_an_outage(
    client: FlaskClient,
    time_machine: TimeMachineFixture,
    simulate_outage: Callable[[], AbstractContextManager[None]],
) -> None:
    with simulate_outage():
        verifier = request_email_link(client)
    time_machine.move_to(get_current_time() + timedelta(seconds=5))

    resend_email_links()

    assert redeem_email_link(client, verifier).status_code == 200


def test_link_to_a_rejected_address_is_not_retried(
    client: FlaskClient, gateways: Gateways, time_machine: TimeMachineFixture
) -> None:
    with simulate_smtp_failure(EmailRejectedError):
        request_email_link(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=5))

    resend_email_links()

    assert gateways.email.messages == []


def test_expired_links_are_deleted(client: FlaskClient, time_machine: TimeMachineFixture) -> None:
    request_email_link(client)
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    resend_email_links()

    assert db.session.scalars(select(EmailLink)).all() == []


def test_email_uses_the_requested_language(client: FlaskClient) -> None:
    request_email_link(client, language="es")

    assert get_last_email()["Subject"] == "Inicia sesión en Lastloaf"


def test_page_passes_the_escaped_code_to_the_app(client: FlaskClient) -> None:
    page = client.get("/links/sign-in", query_string={"code": 'a"b'})

    assert 'href="lastloaf://sign-in?code=a%22b"' in page.text


def test_concurrent_redemptions_sign_in_once(client: FlaskClient) -> None:
    verifier = request_email_link(client)

    statuses = run_concurrently(lambda _: redeem_email_link(client, verifier).status_code, range(4))

    assert sorted(statuses) == [200, 401, 401, 401]
