"""The application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from lastloaf.accounts import commands as account_commands
from lastloaf.accounts import routes as account_routes
from lastloaf.api import health
from lastloaf.api.error_handlers import register_error_handlers
from lastloaf.api.openapi import OPENAPI_SETTINGS, Api
from lastloaf.api.request_bodies import BoundedRequest, JsonProvider
from lastloaf.api.request_logging import init_request_logging
from lastloaf.api.response_headers import init_response_headers
from lastloaf.background import init_celery
from lastloaf.beat_schedule import build_beat_schedule
from lastloaf.config import Config
from lastloaf.connections import ping_idle_connections
from lastloaf.database import db
from lastloaf.extensions import init_limiter, init_socketio
from lastloaf.follows import routes as follow_routes
from lastloaf.gateways import Gateways
from lastloaf.geo import commands as geo_commands
from lastloaf.geo import routes as geo_routes
from lastloaf.listings import browse_routes, photo_routes
from lastloaf.listings import routes as listing_routes
from lastloaf.notifications import routes as notification_routes
from lastloaf.notifications.sockets import init_sockets
from lastloaf.orders import buyer_routes, refund_routes
from lastloaf.orders import store_routes as store_order_routes
from lastloaf.payments import commands as payment_commands
from lastloaf.payments import routes as payment_routes
from lastloaf.privacy import routes as privacy_routes
from lastloaf.ratings import routes as rating_routes
from lastloaf.reports import commands as report_commands
from lastloaf.reports import routes as report_routes
from lastloaf.schedules import routes as schedule_routes
from lastloaf.signal_receivers import connect_signal_receivers
from lastloaf.stores import commands as store_commands
from lastloaf.stores import routes as store_routes
from lastloaf.support import routes as support_routes
from lastloaf.transactions import end_request_transaction
from lastloaf.webhooks import routes as webhook_routes

MAX_JSON_BODY_BYTES = 64 * 1024

BLUEPRINTS = [
    health.blueprint,
    geo_routes.blueprint,
    geo_commands.blueprint,
    store_routes.blueprint,
    store_commands.blueprint,
    listing_routes.blueprint,
    browse_routes.blueprint,
    photo_routes.blueprint,
    account_routes.blueprint,
    account_commands.blueprint,
    notification_routes.blueprint,
    buyer_routes.blueprint,
    store_order_routes.blueprint,
    refund_routes.blueprint,
    rating_routes.blueprint,
    report_routes.blueprint,
    report_commands.blueprint,
    payment_routes.blueprint,
    payment_commands.blueprint,
    webhook_routes.blueprint,
    follow_routes.blueprint,
    schedule_routes.blueprint,
    support_routes.blueprint,
    privacy_routes.blueprint,
]


def create_app(config: Config, gateways: Gateways) -> Flask:
    app = Flask("lastloaf", static_folder=None)
    app.request_class = BoundedRequest
    app.json = JsonProvider(app)
    app.config.update(OPENAPI_SETTINGS, MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES)
    app.extensions.update(config=config, gateways=gateways)

    init_request_logging(app)
    init_response_headers(app)
    init_database(app, config)
    init_limiter(app, config)
    init_socketio(app, config)
    init_sockets(app)
    init_celery(app, config).conf.beat_schedule = build_beat_schedule()
    connect_signal_receivers()

    api = Api(app)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)

    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def init_database(app: Flask, config: Config) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = config.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": config.database_pool_size,
        # The connection used last needs no ping, and has the most statements prepared.
        "pool_use_lifo": True,
        # Bound parameters hold emails and pickup codes, which must stay out of logged errors.
        "hide_parameters": True,
        "connect_args": {"connect_timeout": 5, "options": "-c timezone=UTC"},
    }
    db.init_app(app)
    app.after_request(end_request_transaction)
    with app.app_context():
        ping_idle_connections(db.engine)
