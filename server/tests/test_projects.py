from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests import factories
from tests.factories import PROJECT_INPUT
from tests.support import get_error, list_pages
from trenchlog.projects import service


def post_project(client, account, **overrides):
    body = {"id": str(uuid4()), "timeZone": "Europe/Berlin", **PROJECT_INPUT, **overrides}
    return client.post("/projects", json=body, headers=account.headers)


def put_project(client, account, project, **overrides):
    body = {**PROJECT_INPUT, **overrides}
    return client.put(f"/projects/{project.id}", json=body, headers=account.headers)


def test_creator_becomes_the_manager(client, manager):
    project = post_project(client, manager).json()

    expected = {**PROJECT_INPUT, "role": "manager", "status": "active", "weldCount": 0}
    assert expected.items() <= project.items()
    assert list_pages(client, manager, "/projects") == [[project]]


def test_retried_creation_keeps_one_project_with_the_latest_values(client, manager):
    project_id = post_project(client, manager).json()["id"]

    project = post_project(client, manager, id=project_id, name="Renamed").json()

    assert project["name"] == "Renamed"
    assert list_pages(client, manager, "/projects") == [[project]]


def test_id_of_another_users_project_conflicts(client, project, outsider):
    response = post_project(client, outsider, id=str(project.id))

    assert get_error(response) == (409, "project_conflict")


@pytest.mark.parametrize(
    ("values", "expected_fields"),
    [
        ({"name": " \n\0"}, {"name": "required"}),
        ({"name": "x" * 121}, {"name": "too_long"}),
        ({"notes": "x" * 2001}, {"notes": "too_long"}),
        ({"startDate": "2026-02-30"}, {"startDate": "invalid"}),
        ({"timeZone": "Mars/Olympus"}, {"timeZone": "invalid"}),
        ({"timeZone": "localtime"}, {"timeZone": "invalid"}),
    ],
)
def test_invalid_value_names_its_field(client, manager, values, expected_fields):
    assert post_project(client, manager, **values).json()["fields"] == expected_fields


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("GMT+01:00", "Etc/GMT-1"), ("GMT-0500", "Etc/GMT+5"), ("GMT+00:00", "Etc/GMT+0")],
)
def test_fixed_offset_of_a_phone_becomes_an_iana_name(client, manager, time_zone, expected):
    assert post_project(client, manager, timeZone=time_zone).json()["timeZone"] == expected


def test_manager_edits_the_project(client, project, manager, viewer):
    put_project(client, manager, project, name="Renamed", notes=None)

    stored = client.get(f"/projects/{project.id}", headers=viewer.headers).json()
    assert (stored["name"], stored["notes"], stored["role"]) == ("Renamed", None, "viewer")


def test_welder_cannot_edit_the_project(client, project, welder):
    assert get_error(put_project(client, welder, project)) == (403, "role_not_allowed")


def test_completed_project_cannot_be_edited(client, project, manager):
    factories.complete_project(project)

    assert get_error(put_project(client, manager, project)) == (409, "project_completed")


def test_unknown_and_foreign_project_get_the_same_answer(client, project, outsider):
    foreign = client.get(f"/projects/{project.id}", headers=outsider.headers)
    unknown = client.get(f"/projects/{uuid4()}", headers=outsider.headers)

    assert get_error(foreign) == get_error(unknown) == (403, "not_a_member")


def test_list_reports_weld_count_and_last_weld_time(client, project, welder):
    for day in (2, 1):
        factories.create_weld(project, welder, started_at=datetime(2026, 7, day, tzinfo=UTC))

    [[item]] = list_pages(client, welder, "/projects")

    assert (item["weldCount"], item["lastWeldAt"]) == (2, "2026-07-02T00:00:00Z")


def test_list_pages_newest_first(client, manager, outsider):
    for name in "ABC":
        factories.create_project(manager, name=name)

    pages = list_pages(client, manager, "/projects", limit=2)

    assert [[item["name"] for item in page] for page in pages] == [["C", "B"], ["A"]]


def test_members_page_in_joining_order(client, project, welder, viewer):
    pages = list_pages(client, viewer, f"/projects/{project.id}/members", limit=2)

    roles = [[member["role"] for member in page] for page in pages]
    assert roles == [["manager", "welder"], ["viewer"]]


def test_creations_are_rate_limited(client, manager):
    for _ in range(service.CREATIONS_PER_USER.rate.amount):
        service.CREATIONS_PER_USER.consume(manager.id)

    assert get_error(post_project(client, manager)) == (429, "rate_limited")
