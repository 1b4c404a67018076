from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select, text, update

from tests import factories
from tests.support import connect_socket, get_error, is_blocking, receive_close_code, wait_until
from tests.team.support import get_roles, request_deletion, send_invite, sign_in
from trenchlog.database import get_current_time, open_privileged_session
from trenchlog.deletion import erasure, tasks
from trenchlog.models import DeletionRequest, Project, User
from trenchlog.projects.models import Role
from trenchlog.team.models import InviteStatus
from trenchlog.users.service import lock_user
from trenchlog.worker import BEAT_SCHEDULE, celery_app

DUE_AGE = timedelta(days=14)


def load_row(model, **filters):
    with open_privileged_session() as session:
        return session.scalar(select(model).filter_by(**filters))


def backdate_request(account, age):
    statement = update(DeletionRequest).filter_by(user_id=account.id)
    factories.execute_statement(statement.values(requested_at=get_current_time() - age))


def list_sole_managed_projects(client, account):
    return client.get("/me/deletion-check", headers=account.headers).json()["soleManagedProjects"]


def keep_account(client, email):
    headers = {"Authorization": f"Bearer {sign_in(client, email)['accessToken']}"}
    return client.delete("/me/deletion-request", headers=headers)


def list_tables_containing(value):
    with open_privileged_session() as session:
        names = session.scalars(text("SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
        return [
            name
            for name in names.all()
            if session.scalar(
                text(f"SELECT count(*) FROM {name} AS item WHERE strpos(item::text, :value) > 0"),
                {"value": value},
            )
        ]


@pytest.fixture
def run_beat_task(monkeypatch):
    """Run the scheduled task by its name, and the tasks that it queues, in this process."""
    monkeypatch.setattr(tasks.erase_user, "delay", tasks.erase_user)
    return celery_app.tasks[BEAT_SCHEDULE["erase-users"]["task"]]


@pytest.fixture
def delete_account(client, run_beat_task):
    def request_and_erase(account):
        request_deletion(client, account)
        backdate_request(account, DUE_AGE)
        run_beat_task()

    return request_and_erase


def test_request_is_recorded_as_open(client, welder):
    request_deletion(client, welder)

    assert load_row(DeletionRequest, user_id=welder.id).state == "open"


def test_request_revokes_every_session(client, welder):
    other_device = sign_in(client, welder.email)

    request_deletion(client, welder)

    assert client.get("/me", headers=welder.headers).status_code == 401
    assert client.post("/auth/refresh", json=other_device).status_code == 401


def test_request_closes_an_open_socket(client, project, welder):
    with connect_socket(client, project, welder.access_token) as socket:
        socket.receive_json()

        request_deletion(client, welder)

        assert receive_close_code(socket) == 4401


def test_sign_in_reports_the_open_request(client, welder):
    request = request_deletion(client, welder).json()

    assert sign_in(client, welder.email)["user"]["deletionRequestedAt"] == request["requestedAt"]


def test_kept_account_is_not_erased(client, welder, run_beat_task):
    request_deletion(client, welder)
    backdate_request(welder, DUE_AGE)

    profile = keep_account(client, welder.email).json()
    run_beat_task()

    assert profile["deletionRequestedAt"] is None
    assert load_row(User, id=welder.id).email == welder.email


def test_queued_erasure_skips_an_account_that_was_kept_meanwhile(client, welder):
    request_deletion(client, welder)
    backdate_request(welder, DUE_AGE)
    keep_account(client, welder.email)

    erasure.erase_user(welder.id)

    assert load_row(User, id=welder.id).email == welder.email


def test_nothing_is_erased_before_fourteen_days(client, welder, run_beat_task):
    request_deletion(client, welder)
    backdate_request(welder, DUE_AGE - timedelta(minutes=5))

    run_beat_task()

    assert load_row(User, id=welder.id).display_name == "Willi Welder"


def test_erasure_sets_the_request_to_done(welder, delete_account):
    delete_account(welder)

    assert load_row(DeletionRequest, user_id=welder.id).state == "done"


def test_name_company_and_email_are_in_no_table_after_erasure(
    client, project, outsider, delete_account
):
    name, company = f"Name {uuid4()}", f"Company {uuid4()}"
    account = factories.create_member(project, Role.MANAGER, display_name=name, company=company)
    weld = factories.create_weld(project, account)
    client.post(f"/welds/{weld.id}/notes", json={"text": "Checked"}, headers=account.headers)
    send_invite(client, account, project, factories.generate_email())
    factories.create_invite(project, account.email, stored_status=InviteStatus.ACCEPTED)
    factories.create_invite(factories.create_project(outsider), account.email)
    assert sorted(list_tables_containing(account.email)) == ["invites", "users"]

    delete_account(account)

    assert [list_tables_containing(value) for value in (name, company, account.email)] == [[]] * 3


def test_profile_edit_that_overlaps_the_erasure_restores_no_name(client, welder):
    body = {"displayName": "New Name", "company": None, "canCreateProjects": False}

    with ThreadPoolExecutor(1) as pool, open_privileged_session() as session:
        user = lock_user(session, welder.id)
        response = pool.submit(client.put, "/me", json=body, headers=welder.headers)
        wait_until(lambda: response.done() or is_blocking(session))
        user.email = user.display_name = None
        session.commit()

    assert get_error(response.result()) == (401, "invalid_token")
    assert load_row(User, id=welder.id).display_name is None


def test_welds_stay_without_an_author_name(client, project, manager, welder, delete_account):
    weld = factories.create_weld(project, welder)

    delete_account(welder)

    def read(path):
        return client.get(path, headers=manager.headers).json()

    assert read(f"/welds/{weld.id}")["welderName"] is None
    assert read(f"/projects/{project.id}/welds")["items"][0]["welderName"] is None
    assert read(f"/projects/{project.id}/statistics")["byWelder"][0]["label"] is None


def test_erased_user_leaves_the_team(project, manager, welder, delete_account):
    delete_account(welder)

    assert list(get_roles(project)) == [manager.id]


def test_erased_email_signs_in_to_a_new_account(client, welder, delete_account):
    delete_account(welder)

    assert sign_in(client, welder.email)["user"]["id"] != str(welder.id)


def test_only_manager_is_offered_members_without_a_request(client, manager, welder, viewer):
    request_deletion(client, viewer)

    [project] = list_sole_managed_projects(client, manager)

    assert [member["userId"] for member in project["candidates"]] == [str(welder.id)]


def test_project_with_a_second_manager_needs_no_successor(client, project, manager):
    factories.create_member(project, Role.MANAGER)

    assert list_sole_managed_projects(client, manager) == []


def test_second_manager_with_a_request_does_not_count(client, project, manager):
    request_deletion(client, factories.create_member(project, Role.MANAGER))

    assert len(list_sole_managed_projects(client, manager)) == 1


def test_successor_becomes_manager_of_a_completed_project(client, project, manager, viewer):
    factories.complete_project(project)

    request_deletion(client, manager, {project.id: viewer.id})

    assert get_roles(project)[viewer.id] is Role.MANAGER


def test_non_manager_cannot_name_a_successor(client, project, welder, viewer):
    response = request_deletion(client, welder, {project.id: viewer.id})

    assert get_error(response) == (409, "invalid_successor")
    assert get_roles(project)[viewer.id] is Role.VIEWER


def test_refused_successor_records_no_request(client, project, manager, outsider):
    request_deletion(client, manager, {project.id: outsider.id})

    assert load_row(DeletionRequest, user_id=manager.id) is None


def test_project_with_another_manager_stays_active(project, manager, delete_account):
    second = factories.create_member(project, Role.MANAGER)

    delete_account(manager)

    assert load_row(Project, id=project.id).status == "active"
    assert list(get_roles(project)) == [second.id]


def test_project_without_another_manager_is_completed_and_readable(
    client, project, manager, viewer, delete_account
):
    delete_account(manager)

    response = client.get(f"/projects/{project.id}", headers=viewer.headers)
    assert response.json()["status"] == "completed"
    assert get_roles(project)[manager.id] is Role.MANAGER
