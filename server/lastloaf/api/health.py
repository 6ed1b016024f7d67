"""Probes for load balancers and for the app's connectivity check."""

import logging

from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError

from lastloaf.api.openapi import Blueprint
from lastloaf.config import get_config
from lastloaf.database import db
from lastloaf.errors import ServiceUnavailableError
from lastloaf.extensions import REDIS_TIMEOUTS

logger = logging.getLogger(__name__)

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_health() -> None:
    """Report that the process is serving requests."""


@blueprint.get("/ready")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_readiness() -> None:
    """Report that PostgreSQL and Redis respond. A 503's `details` tells which one does not."""
    availability = {"postgresql": is_postgresql_available(), "redis": is_redis_available()}
    if not all(availability.values()):
        raise ServiceUnavailableError("a required service is unavailable", details=availability)


def is_postgresql_available() -> bool:
    try:
        with db.engine.connect() as connection:
            connection.execute(select(1))
    except SQLAlchemyError as error:
        logger.warning("PostgreSQL is unavailable: %s", error)
        return False
    return True


def is_redis_available() -> bool:
    try:
        with Redis.from_url(get_config().redis_url, **REDIS_TIMEOUTS) as client:
            client.ping()
    except RedisError as error:
        logger.warning("Redis is unavailable: %s", error)
        return False
    return True
