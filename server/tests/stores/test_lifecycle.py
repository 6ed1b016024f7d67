from uuid import uuid4

import pytest
from flask import Flask

from lastloaf.database import db
from lastloaf.stores.lifecycle import activate_store
from lastloaf.stores.models import StoreStatus
from tests.stores.factories import create_store


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [(StoreStatus.DRAFT, StoreStatus.ACTIVE), (StoreStatus.SUSPENDED, StoreStatus.SUSPENDED)],
)
def test_only_a_draft_is_activated(status: StoreStatus, expected_status: StoreStatus) -> None:
    store = create_store(status=status)

    activate_store(store)

    assert store.status is expected_status


def test_suspend_store_command_suspends_the_store(app: Flask) -> None:
    store = create_store()

    app.test_cli_runner().invoke(args=["suspend-store", str(store.id)])

    db.session.refresh(store)
    assert store.status is StoreStatus.SUSPENDED


def test_suspend_store_command_reports_an_unknown_id(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["suspend-store", str(uuid4())])

    assert result.exit_code == 1
    assert "does not exist" in result.output
