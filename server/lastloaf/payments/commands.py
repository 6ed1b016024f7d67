from uuid import UUID

import click

from lastloaf.api.openapi import Blueprint
from lastloaf.database import db
from lastloaf.gateways.payment import PaymentGatewayError
from lastloaf.payments.payouts import sync_payouts
from lastloaf.stores.commands import get_store_argument
from lastloaf.stores.lifecycle import lift_suspension

blueprint = Blueprint("payment_commands", __name__, cli_group=None)


@blueprint.cli.command("unsuspend-store")
@click.argument("store_id", type=click.UUID)
def unsuspend_store(store_id: UUID) -> None:
    """Lift a suspension. The store is active again if its payouts are ready, else a draft."""
    store = get_store_argument(store_id)
    lift_suspension(store)
    db.session.commit()
    try:
        sync_payouts(store)
    except PaymentGatewayError as error:
        raise click.ClickException(
            f"store {store_id} is a draft, as its payouts could not be read; retry: {error}"
        ) from error
    click.echo(f"{store.name} has the status {store.status}.")
