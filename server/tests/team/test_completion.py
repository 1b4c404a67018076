from concurrent.futures import ThreadPoolExecutor

import pytest

from tests import factories
from tests.factories import PROJECT_INPUT, build_weld_body
from tests.support import connect_socket, get_error, is_blocking, put_weld, wait_until
from trenchlog.database import open_user_session
from trenchlog.projects.access import lock_team
from trenchlog.projects.models import ProjectStatus
from trenchlog.team import completion


def check_completion(client, manager, project):
    return client.get(f"/projects/{project.id}/completion-check", headers=manager.headers).json()


def test_completing_records_the_time(client, project, manager):
    result = client.post(f"/projects/{project.id}/completion", headers=manager.headers).json()

    assert result["status"] == "completed"
    assert result["completedAt"] is not None


def test_reopening_clears_the_time(client, project, manager):
    factories.complete_project(project)

    result = client.delete(f"/projects/{project.id}/completion", headers=manager.headers).json()

    assert (result["status"], result["completedAt"]) == ("active", None)


def test_refused_weld_uploads_after_reopening(client, project, manager, welder):
    body = build_weld_body(project)
    client.post(f"/projects/{project.id}/completion", headers=manager.headers)
    assert put_weld(client, welder, body).status_code == 409

    client.delete(f"/projects/{project.id}/completion", headers=manager.headers)

    assert put_weld(client, welder, body).status_code == 200


@pytest.mark.parametrize("method", ["POST", "DELETE"])
def test_status_change_reaches_an_open_socket(client, project, manager, welder, method):
    with connect_socket(client, project, welder.access_token) as socket:
        socket.receive_json()

        client.request(method, f"/projects/{project.id}/completion", headers=manager.headers)

        assert socket.receive_json() == {"type": "project"}


@pytest.mark.parametrize(
    ("method", "template", "body"),
    [
        ("PUT", "/projects/{weld.project_id}", PROJECT_INPUT),
        ("POST", "/welds/{weld.id}/notes", {"text": "Checked"}),
        ("POST", "/welds/{weld.id}/invalidation", {"reason": "Wet pipe"}),
    ],
    ids=["edit", "note", "invalidation"],
)
def test_write_that_overlaps_the_completion_is_refused(
    client, project, manager, method, template, body
):
    path = template.format(weld=factories.create_weld(project, manager))

    with ThreadPoolExecutor(1) as pool, open_user_session(manager.id) as session:
        lock_team(session, project.id)
        completion.set_project_status(session, project.id, ProjectStatus.COMPLETED)
        response = pool.submit(client.request, method, path, json=body, headers=manager.headers)
        wait_until(lambda: response.done() or is_blocking(session))
        session.commit()

    assert get_error(response.result()) == (409, "project_completed")


def test_check_lists_only_welds_with_missing_photos(client, project, manager, welder):
    factories.create_photo(factories.create_weld(project, welder, photo_count=1))
    incomplete = factories.create_weld(project, welder, photo_count=3, unit_weld_no=1247)
    factories.create_photo(incomplete)

    assert check_completion(client, manager, project) == {
        "missingPhotoCount": 2,
        "incompleteWeldCount": 1,
        "incompleteWelds": [
            {
                "id": str(incomplete.id),
                "unitWeldNo": 1247,
                "welderName": "Willi Welder",
                "photoCount": 3,
                "receivedPhotoCount": 1,
            }
        ],
    }


def test_check_counts_welds_beyond_its_list(client, monkeypatch, project, manager):
    monkeypatch.setattr(completion, "MAX_LISTED_WELD_COUNT", 1)
    for _ in range(3):
        factories.create_weld(project, manager, photo_count=2)

    check = check_completion(client, manager, project)

    assert len(check["incompleteWelds"]) == 1
    assert (check["incompleteWeldCount"], check["missingPhotoCount"]) == (3, 6)


def test_check_of_an_empty_project_finds_nothing(client, project, manager):
    assert check_completion(client, manager, project)["missingPhotoCount"] == 0
