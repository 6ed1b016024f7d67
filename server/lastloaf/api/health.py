"""Probes for load balancers and for the app's connectivity check."""

from lastloaf.api.openapi import Blueprint

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(security=[])
@blueprint.response(204)
def check_health() -> None:
    """Report that the process is serving requests."""
