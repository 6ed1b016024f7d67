"""The `flask load-gazetteer` command."""

from importlib.metadata import PackageNotFoundError
from pathlib import Path

import click

from lastloaf.api.openapi import Blueprint
from lastloaf.geo import gazetteer

blueprint = Blueprint("geo_commands", __name__, cli_group=None)


@blueprint.cli.command("load-gazetteer")
@click.option("--if-empty", is_flag=True, help="Do nothing when a gazetteer is already loaded.")
@click.option(
    "--extract",
    "extract_directory",
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="Read towns.json and postcodes.jsonl.gz from this directory, not the world data.",
)
def load_gazetteer(if_empty: bool, extract_directory: Path | None) -> None:
    """Replace the towns and postcodes that geocoding uses."""
    if if_empty and gazetteer.is_gazetteer_loaded():
        return
    try:
        files = (
            gazetteer.locate_extract_files(extract_directory)
            if extract_directory
            else gazetteer.locate_world_files()
        )
    except PackageNotFoundError as error:
        raise click.ClickException(
            f"package {error.name} is missing; run `poetry install --only main,gazetteer`"
        ) from error
    gazetteer.load_gazetteer(files, report_progress=click.echo)
