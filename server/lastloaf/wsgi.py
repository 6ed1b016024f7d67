"""The production entry point for gunicorn and Celery."""

import gc
import os
import sys

from gunicorn.arbiter import Arbiter

from lastloaf.app import create_app
from lastloaf.config import ConfigError, load_config
from lastloaf.logs import configure_logging
from lastloaf.production import create_gateways
from lastloaf.task_logging import connect_task_logging

try:
    config = load_config(os.environ)
except ConfigError as error:
    print(error, file=sys.stderr)
    # On this status gunicorn stops; on others it would respawn the worker forever.
    sys.exit(Arbiter.APP_LOAD_ERROR)

configure_logging(config.log_level)
connect_task_logging()
app = create_app(config, create_gateways(config))
celery = app.extensions["celery"]
# Modules and mappers live as long as the process, so garbage collections need not scan them.
gc.freeze()
