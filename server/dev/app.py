"""The development application: the production gateways, plus access for the browser preview."""

import click
from flask_cors import CORS
from flask_migrate import upgrade

from dev.settings import get_preview_origin, load_development_config
from lastloaf.app import create_app
from lastloaf.migrations import init_migrations
from lastloaf.production import create_gateways

config = load_development_config()
app = create_app(config, create_gateways(config))
celery = app.extensions["celery"]

init_migrations(app)
CORS(app, origins=[get_preview_origin()], max_age=600)


@app.cli.command("prepare-database", context_settings={"ignore_unknown_options": True})
@click.argument("gazetteer_options", nargs=-1)
def prepare_database(gazetteer_options: tuple[str, ...]) -> None:
    """Apply the migrations, then run load-gazetteer with GAZETTEER_OPTIONS if it is empty."""
    upgrade()
    app.cli.commands["load-gazetteer"].main(
        ["--if-empty", *gazetteer_options], standalone_mode=False
    )
