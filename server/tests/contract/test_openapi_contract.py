"""Sends generated requests to every operation in `openapi.json`, as an owner with real ids.

For a longer run, set `FUZZ_EXAMPLES` (cases per operation) and `FUZZ_SEED`.
"""

import os
from functools import cache

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.openapi import OPENAPI_PATH
from tests.support.records import OPERATIONS, RecordIds

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "4"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@cache
def load_operation(name):
    method, path = name.split()
    return load_schema()[path][method]


@cache
def load_schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


def build_valid_parts(name, ids):
    """Return the `Case` arguments of the well-formed request in the authorization matrix."""
    operation = OPERATIONS[name]
    parameter_names = [parameter.name for parameter in load_operation(name).path_parameters]
    parts = {
        "path_parameters": {key: ids[operation.path_ids.get(key, key)] for key in parameter_names}
    }
    if operation.query:
        parts["query"] = operation.query(ids)
    if operation.body:
        parts.update(body=operation.body(ids), media_type="application/json")
    if operation.form:
        form = operation.form(ids)
        file_content, _file_name = form["file"]
        body = {**form, "file": file_content.read()}
        parts.update(body=body, media_type="multipart/form-data")
    return parts


def iterate_mutations(valid, generated):
    """Yield copies of the value `valid`, each with one part taken from `generated`.

    Validation refuses most wholly generated requests, so those alone would not reach the rules.
    """
    if isinstance(valid, dict) and isinstance(generated, dict):
        for key, value in generated.items():
            for mutation in iterate_mutations(valid.get(key), value):
                yield {**valid, key: mutation}
    elif isinstance(valid, list) and isinstance(generated, list) and valid and generated:
        yield from ([mutation] for mutation in iterate_mutations(valid[0], generated[0]))
    else:
        yield generated


def call_and_validate(api, case):
    # The WSGI transport does not decompress a response.
    headers = {"Authorization": f"Bearer {api.token}", "Accept-Encoding": "identity"}
    case.call_and_validate(app=api.app, headers=headers, checks=CHECKS)


def has_input(name):
    operation = load_operation(name)
    return bool(operation.query or operation.body)


@pytest.mark.parametrize("name", OPERATIONS)
def test_the_response_to_a_valid_request_matches_its_schema(owner, name):
    valid_parts = build_valid_parts(name, RecordIds(owner))

    call_and_validate(owner, load_operation(name).Case(**valid_parts))


@pytest.mark.parametrize("name", [name for name in OPERATIONS if has_input(name)])
def test_generated_input_gets_no_500_and_a_response_that_matches_its_schema(owner, name):
    operation = load_operation(name)
    valid_parts = build_valid_parts(name, RecordIds(owner))
    cases = [operation.as_strategy(generation_mode=mode) for mode in GenerationMode]

    @seed(SEED)
    # Shrinking would replay requests against a database that the earlier ones have changed.
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        deadline=None,
        database=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(case=strategies.one_of(cases))
    def send_case(case):
        case.path_parameters = valid_parts["path_parameters"]
        call_and_validate(owner, case)
        for location in ("query", "body"):
            if isinstance(generated := getattr(case, location), dict):
                for mutation in iterate_mutations(valid_parts.get(location, {}), generated):
                    parts = {"media_type": case.media_type, **valid_parts, location: mutation}
                    call_and_validate(owner, operation.Case(**parts))

    send_case()
