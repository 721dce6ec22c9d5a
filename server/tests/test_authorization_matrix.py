"""Calls every operation in `openapi.json` with each wrong role and with each foreign id."""

import json
import re

import pytest

from dev.openapi import OPENAPI_PATH
from tests.support.api import Api, add_member
from tests.support.matrix import ALL_ROLES, ANYONE
from tests.support.records import OPERATIONS, RecordIds

PROTECTED_NAMES = [name for name, case in OPERATIONS.items() if case.roles != ANYONE]
PLACEHOLDER_ID = "00000000-0000-4000-8000-000000000000"


class PlaceholderIds(dict):
    def __missing__(self, name):
        return self.setdefault(name, PLACEHOLDER_ID)


def build_request(name, ids):
    operation = OPERATIONS[name]
    method, template = name.split()
    path = re.sub(r"{(\w+)}", lambda m: ids[operation.path_ids.get(m[1], m[1])], template)
    builders = {"body": operation.body, "query_string": operation.query, "data": operation.form}
    options = {option: build(ids) for option, build in builders.items() if build}
    return {"method": method, "path": path, **options}


def list_id_names(name):
    ids = PlaceholderIds()
    build_request(name, ids)
    return [id_name for id_name in ids if id_name not in OPERATIONS[name].batch_ids]


def test_every_operation_is_in_the_matrix():
    paths = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))["paths"]
    documented = {
        f"{method.upper()} {path}"
        for path, methods in paths.items()
        for method in methods
        if method != "parameters"
    }
    assert documented == set(OPERATIONS)


@pytest.mark.parametrize("name", PROTECTED_NAMES)
def test_a_request_without_a_token_gets_401(migrated_app, name):
    assert Api(migrated_app).send(**build_request(name, PlaceholderIds())).status_code == 401


@pytest.mark.parametrize(
    ("name", "role"),
    [
        (name, role)
        for name in OPERATIONS
        for role in ALL_ROLES
        if role not in OPERATIONS[name].roles
    ],
)
def test_a_wrong_role_gets_403(owner, name, role):
    request = build_request(name, RecordIds(owner))
    assert add_member(owner, role).send(**request).status_code == 403


@pytest.mark.parametrize("name", PROTECTED_NAMES)
def test_an_owner_with_their_own_ids_is_admitted(owner, name):
    """The control for the next test: its requests fail only because of the foreign id."""
    response = owner.send(**build_request(name, RecordIds(owner)))
    assert response.status_code < 300 or response.status_code == 409, response.text


@pytest.mark.parametrize(
    ("name", "id_name"),
    [(name, id_name) for name in PROTECTED_NAMES for id_name in list_id_names(name)],
)
def test_a_foreign_id_gets_404(owner, other_owner, name, id_name):
    ids = RecordIds(owner)
    build_request(name, ids)
    ids[id_name] = RecordIds(other_owner)[id_name]

    response = owner.send(**build_request(name, ids))

    assert (response.status_code, response.json["message"]) == (404, "not found")
