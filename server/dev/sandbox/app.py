from collections.abc import Sequence

from flask import Flask
from flask.typing import ResponseReturnValue
from flask_cors import CORS

from dev.sandbox import accounts, controls, intents, pages, refunds
from dev.sandbox.errors import ProcessorError
from dev.sandbox.faults import Faults
from dev.sandbox.storage import Storage


def render_processor_error(error: ProcessorError) -> ResponseReturnValue:
    return error.body, error.status_code


def reset_state(app: Flask, database_path: str) -> None:
    app.extensions.update(
        storage=Storage(database_path), faults=Faults(), requests_by_idempotency_key={}
    )


def create_sandbox_app(
    database_path: str, *, api_url: str | None = None, allowed_origins: Sequence[str] = ()
) -> Flask:
    """Create the sandbox. It queues webhooks only if `api_url` is set."""
    app = Flask(__name__)
    app.config["API_URL"] = api_url
    reset_state(app, database_path)
    for module in (accounts, controls, intents, pages, refunds):
        app.register_blueprint(module.blueprint)
    app.register_error_handler(ProcessorError, render_processor_error)
    CORS(app, resources="/v1/payment_intents/.*", origins=list(allowed_origins))
    return app
