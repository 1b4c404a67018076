"""Schemathesis sends valid and invalid requests, derived from openapi.json, to a real process."""

import json
from pathlib import Path

import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests import factories
from tests.api_process import run_api_process

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {
        "seed": 1,
        "generation": {"max-examples": 20, "database": "none"},
        # The cases of one operation share a project on purpose, and CI machines are slow.
        "suppress-health-check": ["all"],
    }
)
schema = schemathesis.openapi.from_path(OPENAPI_PATH, config=config)


@pytest.fixture(scope="module")
def api(tmp_path_factory):
    with run_api_process(tmp_path_factory.mktemp("logs")) as process:
        yield process


@pytest.fixture
def weld(project, manager):
    row = factories.create_weld(project, manager)
    factories.create_photo(row)
    return row


def use_existing_ids(case, weld):
    """Random ids would end every request at the membership check."""
    if "{projectId}" in case.path:
        case.path_parameters["projectId"] = str(weld.project_id)
    if "{weldId}" in case.path and case.method != "PUT":
        case.path_parameters["weldId"] = str(weld.id)
    if isinstance(case.body, dict) and "projectId" in case.body:
        case.body["projectId"] = str(weld.project_id)


def test_openapi_file_is_current(app):
    assert json.loads(OPENAPI_PATH.read_text()) == app.openapi()


@schema.parametrize()
def test_response_is_no_server_error_and_matches_the_schema(case, api, manager, weld):
    use_existing_ids(case, weld)

    case.call_and_validate(base_url=str(api.http.base_url), headers=manager.headers, checks=CHECKS)
