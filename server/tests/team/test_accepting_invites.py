from uuid import uuid4

import pytest

from tests import factories
from tests.support import get_error
from tests.team.support import (
    accept_invite,
    find_invite,
    get_last_token,
    get_roles,
    send_invite,
    sign_in,
)
from trenchlog.database import get_current_time
from trenchlog.team.models import InviteStatus

UNAVAILABLE_INVITES = {
    "expired": ({"expires_at": get_current_time()}, "invite_expired"),
    "revoked": ({"stored_status": InviteStatus.REVOKED}, "invite_revoked"),
    "accepted": ({"stored_status": InviteStatus.ACCEPTED}, "invite_already_accepted"),
}


def list_received_invites(client, account):
    return client.get("/me/invites", headers=account.headers).json()["items"]


def test_emailed_link_adds_the_member(client, mailbox, project, manager, recipient):
    send_invite(client, manager, project, recipient.email, "viewer")
    invite = find_invite(client, recipient, get_last_token(mailbox)).json()

    joined_project = accept_invite(client, recipient, invite["id"]).json()

    assert (joined_project["id"], joined_project["role"]) == (str(project.id), "viewer")


def test_invite_and_sign_in_with_different_case_are_one_identity(client, project, manager):
    local_part = f"name-{uuid4().hex}"
    send_invite(client, manager, project, f"{local_part.title()}@Example.com")

    token = sign_in(client, f"{local_part}@example.com")["accessToken"]

    page = client.get("/me/invites", headers={"Authorization": f"Bearer {token}"}).json()
    assert [invite["projectId"] for invite in page["items"]] == [str(project.id)]


def test_pending_invite_is_listed_for_its_recipient_only(client, project, recipient, outsider):
    factories.create_invite(project, recipient.email)

    [invite] = list_received_invites(client, recipient)

    assert (invite["projectName"], invite["inviterName"]) == ("Bypass Road North", "Maria Manager")
    assert list_received_invites(client, outsider) == []


@pytest.mark.parametrize("status", UNAVAILABLE_INVITES)
def test_unavailable_invite_is_not_listed(client, project, recipient, status):
    factories.create_invite(project, recipient.email, **UNAVAILABLE_INVITES[status][0])

    assert list_received_invites(client, recipient) == []


@pytest.mark.parametrize("status", UNAVAILABLE_INVITES)
def test_link_reports_the_status(client, project, recipient, status):
    token = uuid4().hex
    factories.create_invite(project, recipient.email, token, **UNAVAILABLE_INVITES[status][0])

    assert find_invite(client, recipient, token).json()["status"] == status


@pytest.mark.parametrize("status", UNAVAILABLE_INVITES)
def test_unavailable_invite_cannot_be_accepted(client, project, recipient, status):
    values, error_code = UNAVAILABLE_INVITES[status]
    invite = factories.create_invite(project, recipient.email, **values)

    assert get_error(accept_invite(client, recipient, invite.id)) == (409, error_code)
    assert recipient.id not in get_roles(project)


def test_removed_member_cannot_use_the_invite_again(client, project, recipient):
    invite = factories.create_invite(project, recipient.email)
    accept_invite(client, recipient, invite.id)
    factories.remove_member(project, recipient)

    response = accept_invite(client, recipient, invite.id)

    assert get_error(response) == (409, "invite_already_accepted")


def test_removed_member_can_be_invited_again(client, project, manager, recipient):
    accept_invite(client, recipient, factories.create_invite(project, recipient.email).id)
    factories.remove_member(project, recipient)

    invite = send_invite(client, manager, project, recipient.email).json()

    assert accept_invite(client, recipient, invite["id"]).is_success


def test_completed_project_cannot_be_joined(client, project, recipient):
    invite = factories.create_invite(project, recipient.email)
    factories.complete_project(project)

    assert get_error(accept_invite(client, recipient, invite.id)) == (409, "project_completed")


def test_invited_user_starts_without_project_creation(client, project):
    invite = factories.create_invite(project)

    assert sign_in(client, invite.email)["user"]["canCreateProjects"] is False


def test_user_with_only_an_expired_invite_starts_with_project_creation(client, project):
    invite = factories.create_invite(project, expires_at=get_current_time())

    assert sign_in(client, invite.email)["user"]["canCreateProjects"] is True
