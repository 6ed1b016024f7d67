"""The production entry point for the Flask CLI: the application with `flask db` added."""

from lastloaf.migrations import init_migrations
from lastloaf.wsgi import app

init_migrations(app)
