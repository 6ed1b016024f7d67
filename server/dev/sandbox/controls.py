"""Routes that only the sandbox has."""

import math

from flask import Blueprint, current_app, request
from flask.typing import ResponseReturnValue

from dev.sandbox.errors import ProcessorError
from dev.sandbox.faults import Faults
from dev.sandbox.refunds import settle_refunds

blueprint = Blueprint("controls", __name__)


@blueprint.get("/health")
def get_health() -> ResponseReturnValue:
    return "", 204


@blueprint.put("/sandbox/faults")
def set_faults() -> ResponseReturnValue:
    try:
        current_app.extensions["faults"] = Faults(**request.get_json())
    except TypeError as error:
        raise ProcessorError(str(error)) from error
    return "", 204


@blueprint.post("/sandbox/settle-refunds")
def settle_all_refunds() -> ResponseReturnValue:
    settle_refunds(until=math.inf)
    return "", 204
