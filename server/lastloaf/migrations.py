"""Flask-Migrate's set-up. It is outside `create_app`, as Alembic adds 5 MB to each process."""

from flask import Flask
from flask_migrate import Migrate

from lastloaf.config import SERVER_DIRECTORY
from lastloaf.database import db


def init_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(SERVER_DIRECTORY / "migrations"))
