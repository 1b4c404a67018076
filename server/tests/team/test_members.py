from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests import factories
from tests.support import connect_socket, get_error, is_blocking, receive_close_code, wait_until
from tests.team.support import change_role, get_roles, remove_member
from trenchlog.database import get_current_time, open_user_session
from trenchlog.projects.models import Role

RACE_COUNT = 10

CHANGES = {
    "leave": lambda client, project, actor, _: remove_member(client, actor, project, actor),
    "remove": lambda client, project, actor, other: remove_member(client, actor, project, other),
    "step down": lambda client, project, actor, _: change_role(
        client, actor, project, actor, "viewer"
    ),
    "demote": lambda client, project, actor, other: change_role(
        client, actor, project, other, "viewer"
    ),
}
LEAVE_PROJECT = text(
    "DELETE FROM memberships WHERE project_id = :project_id AND user_id = current_user_id()"
)


def count_managers(project):
    return list(get_roles(project).values()).count(Role.MANAGER)


def test_manager_promotes_a_member(client, project, manager, viewer):
    change_role(client, manager, project, viewer, "manager")

    assert get_roles(project)[viewer.id] is Role.MANAGER


def test_member_leaves(client, project, viewer):
    remove_member(client, viewer, project, viewer)

    assert viewer.id not in get_roles(project)


def test_role_of_a_non_member_cannot_be_changed(client, project, manager, outsider):
    response = change_role(client, manager, project, outsider, "welder")

    assert get_error(response) == (404, "not_found")


def test_role_change_reaches_an_open_socket(client, project, manager, welder):
    with connect_socket(client, project, welder.access_token) as socket:
        socket.receive_json()

        change_role(client, manager, project, welder, "viewer")

        assert socket.receive_json() == {"type": "team"}


def test_removal_closes_an_open_socket(client, project, manager, welder):
    with connect_socket(client, project, welder.access_token) as socket:
        socket.receive_json()

        remove_member(client, manager, project, welder)

        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("change", ["leave", "step down"])
def test_last_manager_stays(client, project, manager, change):
    response = CHANGES[change](client, project, manager, None)

    assert get_error(response) == (409, "last_manager")
    assert get_roles(project)[manager.id] is Role.MANAGER


def test_manager_with_a_deletion_request_does_not_count(client, project, manager):
    factories.create_member(project, Role.MANAGER, deletion_requested_at=get_current_time())

    assert get_error(remove_member(client, manager, project, manager)) == (409, "last_manager")


@pytest.mark.parametrize("change", CHANGES)
def test_concurrent_requests_leave_one_manager(client, manager, change):
    barrier = Barrier(2)

    def send_request(project, actor, other):
        barrier.wait()
        return CHANGES[change](client, project, actor, other).status_code

    for _ in range(RACE_COUNT):
        project = factories.create_project(manager)
        second = factories.create_member(project, Role.MANAGER)
        with ThreadPoolExecutor(2) as pool:
            status_codes = sorted(
                pool.map(send_request, [project] * 2, [manager, second], [second, manager])
            )

        assert status_codes in ([204, 403], [204, 409])
        assert count_managers(project) == 1


def test_overlapping_transactions_leave_one_manager(project, manager):
    second = factories.create_member(project, Role.MANAGER)
    parameters = {"project_id": project.id}

    with (
        open_user_session(second.id) as second_session,
        ThreadPoolExecutor(1) as pool,
        open_user_session(manager.id) as first_session,
    ):
        first_session.execute(LEAVE_PROJECT, parameters)
        second_statement = pool.submit(second_session.execute, LEAVE_PROJECT, parameters)
        wait_until(lambda: second_statement.done() or is_blocking(first_session))
        first_session.commit()

        with pytest.raises(IntegrityError, match="needs a manager"):
            second_statement.result()
