"""The production entry point for gunicorn, Celery and the Flask CLI."""

import os

from lastloaf.app import create_app
from lastloaf.config import load_config
from lastloaf.production import create_gateways

config = load_config(os.environ)
app = create_app(config, create_gateways(config))
celery = app.extensions["celery"]
