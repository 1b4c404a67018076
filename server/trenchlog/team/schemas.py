from datetime import datetime
from uuid import UUID

from pydantic import Field

from trenchlog.auth.schemas import Token
from trenchlog.pagination import Page
from trenchlog.projects.models import ProjectStatus, Role
from trenchlog.schemas import Email, Schema
from trenchlog.team.models import InviteRole, InviteStatus


class RoleInput(Schema):
    role: Role


class InviteInput(Schema):
    email: Email
    role: InviteRole


class Invite(Schema):
    """An invite as the project's managers see it."""

    id: UUID
    email: str
    role: InviteRole
    status: InviteStatus
    expires_at: datetime
    created_at: datetime


class InvitePage(Page[Invite]):
    pass


class InviteLookup(Schema):
    token: Token


class ReceivedInvite(Invite):
    """An invite as its recipient sees it."""

    project_id: UUID
    project_name: str
    project_status: ProjectStatus
    site_address: str | None
    inviter_name: str | None


class ReceivedInvitePage(Page[ReceivedInvite]):
    pass


class IncompleteWeld(Schema):
    id: UUID
    unit_weld_no: int
    welder_name: str | None
    photo_count: int
    received_photo_count: int


class CompletionCheck(Schema):
    missing_photo_count: int
    incomplete_weld_count: int
    incomplete_welds: list[IncompleteWeld] = Field(description="The newest 20 at most.")
