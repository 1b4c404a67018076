from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from fastapi.responses import HTMLResponse

from trenchlog.dependencies import (
    AccessClaims,
    CurrentUserId,
    PrivilegedSession,
    ProjectId,
    UserSession,
)
from trenchlog.pagination import PageQuery
from trenchlog.projects.schemas import Project
from trenchlog.projects.service import get_project
from trenchlog.team import completion, invites, members, received_invites
from trenchlog.team.invite_content import render_landing_page
from trenchlog.team.schemas import (
    CompletionCheck,
    Invite,
    InviteInput,
    InviteLookup,
    InvitePage,
    ReceivedInvite,
    ReceivedInvitePage,
    RoleInput,
)
from trenchlog.translation import RequestLanguage

InviteId = Annotated[UUID, Path(alias="inviteId")]
MemberId = Annotated[UUID, Path(alias="userId")]

LANDING_PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'unsafe-inline'",
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(tags=["team"])


@router.put("/projects/{projectId}/members/{userId}", status_code=204)
def change_role(
    session: UserSession, project_id: ProjectId, user_id: MemberId, body: RoleInput
) -> None:
    members.change_role(session, project_id, user_id, body.role)


@router.delete("/projects/{projectId}/members/{userId}", status_code=204)
def remove_member(session: UserSession, project_id: ProjectId, user_id: MemberId) -> None:
    """A manager removes any member. Every member can pass their own id to leave."""
    members.remove_member(session, project_id, user_id)


@router.get("/projects/{projectId}/invites")
def list_invites(
    session: UserSession, project_id: ProjectId, query: Annotated[PageQuery, Query()]
) -> InvitePage:
    """List the pending and the expired invites."""
    return invites.list_invites(session, project_id, query)


@router.post("/projects/{projectId}/invites")
async def send_invite(
    claims: AccessClaims, project_id: ProjectId, body: InviteInput, language: RequestLanguage
) -> Invite:
    """For an email with a pending or expired invite, this resends it with a new link."""
    return await invites.send_invite(claims, project_id, body, language)


@router.delete("/projects/{projectId}/invites/{inviteId}", status_code=204)
def revoke_invite(session: UserSession, project_id: ProjectId, invite_id: InviteId) -> None:
    invites.revoke_invite(session, project_id, invite_id)


@router.get("/invite/{token}", response_class=HTMLResponse)
async def show_landing_page(token: str, language: RequestLanguage) -> HTMLResponse:
    """The target of the link in an invite email."""
    return HTMLResponse(render_landing_page(token, language), headers=LANDING_PAGE_HEADERS)


@router.get("/me/invites")
def list_received_invites(
    user_id: CurrentUserId, session: PrivilegedSession, query: Annotated[PageQuery, Query()]
) -> ReceivedInvitePage:
    """List the invites that the user can accept now."""
    return received_invites.list_received_invites(session, user_id, query)


@router.post("/me/invites/lookup")
def find_invite(
    user_id: CurrentUserId, session: PrivilegedSession, body: InviteLookup
) -> ReceivedInvite:
    """Resolve the token of an emailed link, whatever the invite's status."""
    return received_invites.find_invite(session, user_id, body.token)


@router.post("/me/invites/{inviteId}/acceptance")
def accept_invite(
    user_id: CurrentUserId,
    user_session: UserSession,
    session: PrivilegedSession,
    invite_id: InviteId,
) -> Project:
    return get_project(user_session, received_invites.accept_invite(session, user_id, invite_id))


@router.get("/projects/{projectId}/completion-check")
def check_completion(session: UserSession, project_id: ProjectId) -> CompletionCheck:
    """List the welds whose photos have not all been received."""
    return completion.check_completion(session, project_id)


@router.post("/projects/{projectId}/completion")
def complete_project(session: UserSession, project_id: ProjectId) -> Project:
    return completion.complete_project(session, project_id)


@router.delete("/projects/{projectId}/completion")
def reopen_project(session: UserSession, project_id: ProjectId) -> Project:
    return completion.reopen_project(session, project_id)
