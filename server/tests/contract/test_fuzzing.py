"""Schemathesis against openapi.json. FUZZ_EXAMPLE_COUNT sets the length of the run.

Wholly generated input rarely passes validation, so most cases replace only some fields of a valid
request. Ids in the path are real, and the caller is allowed to use them.
"""

import os
from typing import Any

import pytest
import schemathesis
from flask import Flask
from flask.testing import FlaskClient
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from hypothesis.strategies._internal.core import DataObject
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.generation.case import Case
from schemathesis.schemas import APIOperation
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.contract.access_rules import choose_actor
from tests.contract.marketplace import Marketplace
from tests.contract.operations import (
    OPENAPI,
    OPERATIONS,
    build_bodies,
    build_path_parameters,
    build_queries,
)

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_dict(
    OPENAPI,
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)


def list_generation_modes(operation: APIOperation) -> list[GenerationMode]:
    has_input = operation.query or operation.body
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


def mix_fields(
    data: DataObject, valid_fields: dict[str, Any] | None, generated_fields: object
) -> object:
    if not (valid_fields and isinstance(generated_fields, dict) and generated_fields):
        return generated_fields
    names = data.draw(st.sets(st.sampled_from(list(generated_fields)), max_size=2))
    return valid_fields | {name: generated_fields[name] for name in names}


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_response_is_no_server_error_and_matches_its_schema(
    app: Flask, client: FlaskClient, marketplace: Marketplace, operation_id: str
) -> None:
    operation = SCHEMA.find_operation_by_id(operation_id)
    real_ids = {
        name: value
        for name, value in build_path_parameters(marketplace).items()
        if name.endswith("_id") and f"{{{name}}}" in operation.path
    }
    cases = st.one_of(
        operation.as_strategy(generation_mode=mode) for mode in list_generation_modes(operation)
    )

    # Requests change the database, so a failing case cannot be replayed for shrinking.
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, data=st.data())
    def check_case(case: Case, data: DataObject) -> None:
        case.path_parameters |= real_ids
        if data.draw(st.integers(0, 3)) < 3:
            case.query = mix_fields(data, build_queries().get(operation_id), case.query)
            case.body = mix_fields(data, build_bodies(marketplace).get(operation_id), case.body)
        headers = marketplace.build_headers(choose_actor(operation_id))
        # The in-process client does not decompress.
        headers["Accept-Encoding"] = "identity"

        case.call_and_validate(app=app, session=client, headers=headers, checks=CHECKS)

    check_case()
