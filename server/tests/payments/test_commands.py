import pytest
from flask import Flask

from dev.sandbox.client import SandboxClient
from lastloaf.database import db
from lastloaf.stores.models import StoreStatus
from tests.stores.factories import create_store


@pytest.mark.parametrize(
    ("payout_account_id", "expected_status"),
    [("acct_ready", StoreStatus.ACTIVE), (None, StoreStatus.DRAFT)],
)
def test_unsuspended_store_is_active_only_with_payouts(
    app: Flask, payout_account_id: str | None, expected_status: StoreStatus
) -> None:
    store = create_store(status=StoreStatus.SUSPENDED, payout_account_id=payout_account_id)

    app.test_cli_runner().invoke(args=["unsuspend-store", str(store.id)])

    db.session.refresh(store)
    assert store.status is expected_status


def test_unsuspend_store_reports_a_processor_outage(app: Flask, sandbox: SandboxClient) -> None:
    store = create_store(status=StoreStatus.SUSPENDED)
    sandbox.set_faults(error_before_rate=1)

    result = app.test_cli_runner().invoke(args=["unsuspend-store", str(store.id)])

    assert result.exit_code == 1
    assert "retry" in result.output
