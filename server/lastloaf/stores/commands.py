from uuid import UUID

import click

from lastloaf.api.openapi import Blueprint
from lastloaf.database import db
from lastloaf.errors import NotFoundError
from lastloaf.stores import lifecycle, queries
from lastloaf.stores.models import Store

blueprint = Blueprint("store_commands", __name__, cli_group=None)


@blueprint.cli.command("suspend-store")
@click.argument("store_id", type=click.UUID)
def suspend_store(store_id: UUID) -> None:
    """Hide a store's offers and stop its schedules. Its open orders continue."""
    store = get_store_argument(store_id)
    lifecycle.suspend_store(store)
    db.session.commit()
    click.echo(f"Suspended {store.name}.")


def get_store_argument(store_id: UUID) -> Store:
    try:
        return queries.get_store(store_id)
    except NotFoundError as error:
        raise click.ClickException(str(error)) from error
